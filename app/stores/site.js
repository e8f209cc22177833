import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** What `GET /site` last said about the server. It is saved, so that a start never waits for it. */
export const useSite = create(
  persist(() => ({ localMode: false, demo: null, termsUrl: null, privacyUrl: null }), {
    name: 'device:site',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const canPretend = (site) => site.localMode || __DEV__;
