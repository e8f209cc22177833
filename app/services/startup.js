import { getSite } from '@hereabouts/core/wire/site';
import { useSettings } from '../stores/settings';
import { useSite } from '../stores/site';
import { enterAccount } from './account';
import { call } from './api';
import { restoreClock } from './serverClock';
import { endSession, loadTokens } from './tokens';

/** Reads what the device remembers, and decides which screen comes first. */
export async function startApp() {
  const [tokens] = await Promise.all([
    loadTokens(),
    useSettings.persist.rehydrate(),
    restoreClock(),
    call(getSite).then(useSite.setState, console.warn),
  ]);
  await (tokens ? enterAccount() : endSession());
}
