import { findProgram, skipWithout } from '../../server/testing/programs.js';

/** The system's Chromium, so that no browser is downloaded. CHROMIUM_PATH names one that is not on the PATH. */
export const chromiumPath = process.env.CHROMIUM_PATH || findProgram('chromium', 'chromium-browser', 'google-chrome');

export const skipReason = chromiumPath ? false : skipWithout('chromium');
