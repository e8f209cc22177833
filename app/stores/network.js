import { create } from 'zustand';

/** `offline` is true while the server cannot be reached, whatever the reason. */
export const useNetwork = create(() => ({ offline: false }));

export function setOffline(offline) {
  if (useNetwork.getState().offline !== offline) useNetwork.setState({ offline });
}
