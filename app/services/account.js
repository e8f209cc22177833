import { createMe, deleteMe, getMe, signOut } from '@hereabouts/core/wire/accounts';
import { setUser, useSession } from '../stores/session';
import { ApiError, call } from './api';
import { restorePosition } from './position';
import { accountStorage, openAccountStorage } from './storage';
import { endSession } from './tokens';

/** Fetches the user's own profile again: points, streak and standing. */
export async function refreshUser() {
  const user = await call(getMe);
  setUser(user);
  return user;
}

/** Takes a signed-in person to Profile setup or into the app. A saved profile lets them in without a network. */
export async function enterAccount() {
  openAccountStorage();
  await restorePosition();
  try {
    setUser((await accountStorage.getItem('user')) ?? (await call(getMe)));
    useSession.setState({ stage: 'member', farewell: null });
  } catch (error) {
    if (error.status !== 404) throw error;
    useSession.setState({ stage: 'setup', farewell: null });
  }
}

export async function createProfile(profile) {
  setUser(await call(createMe, { body: profile }));
}

export const finishSetup = () => useSession.setState({ stage: 'member' });

/** Signs out here even when the server cannot be told. */
export async function leaveAccount() {
  try {
    await call(signOut);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
  } finally {
    await endSession();
  }
}

export async function deleteAccount() {
  await call(deleteMe);
  await endSession('deleted');
}
