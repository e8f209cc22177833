import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const APP_DIR = fileURLToPath(new URL('..', import.meta.url));
export const { resolve: resolveModule } = createRequire(import.meta.url);

/** Runs Expo's command line in the app's folder, with no call to Expo's services. */
export function expo(...args) {
  execFileSync(process.execPath, [resolveModule('expo/bin/cli'), ...args], {
    cwd: APP_DIR,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
