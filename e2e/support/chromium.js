import { findProgram, skipWithout } from '../../server/testing/programs.js';

// The headless shell comes first: with no browser interface to draw, it needs a third less processor time.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** The system's Chromium, so that no browser is downloaded. CHROMIUM_PATH names one that is not on the PATH. */
export const chromiumPath = process.env.CHROMIUM_PATH || findProgram(...NAMES);

export const skipReason = chromiumPath ? false : skipWithout('chromium');
