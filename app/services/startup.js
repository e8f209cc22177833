import { useSession } from '../stores/session';
import { useSettings } from '../stores/settings';
import { useSite } from '../stores/site';
import { enterAccount, refreshSite } from './account';
import { serverUrl, unlessApiError } from './api';
import { restoreClock } from './serverClock';
import { finishSignIn } from './signIn';
import { signInBrowser } from './signInBrowser';
import { endSession, loadTokens } from './tokens';

async function start() {
  // Stops here, with the reason, if the server's address is not a safe one.
  serverUrl('');
  const [tokens, signInReturn] = await Promise.all([
    loadTokens(),
    signInBrowser.launchReturn(),
    useSettings.persist.rehydrate(),
    useSite.persist.rehydrate(),
    restoreClock(),
  ]);
  refreshSite().catch(unlessApiError);
  if (tokens) return enterAccount();
  // This also clears whatever an interrupted sign-out left behind.
  await endSession();
  return finishSignIn(signInReturn);
}

/** Reads what the device remembers, and decides which screen comes first. It may be called again after a failure. */
export async function startApp() {
  useSession.setState({ problem: null });
  await start().catch((problem) => useSession.setState({ problem }));
}
