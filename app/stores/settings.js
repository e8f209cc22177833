import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Choices that belong to the device, and so outlast a sign-out. Change them with `useSettings.setState`. */
export const useSettings = create(
  persist(() => ({ theme: 'system', notifyChats: true, notifyBadges: true, notifyNearby: true }), {
    name: 'device:settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
