import type { Language, Role } from '@furasira/contract/rules/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { showLanguage } from '../i18n';
import { accents, type Accent } from '../theme';

interface Preferences {
  language: Language;
  pictureMode: boolean;
  role: Role;
  launchedBefore: boolean;
}

/** How the app looks and speaks now. A signed-in account sets it; the phone remembers only the language. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({ language: 'fr', pictureMode: false, role: 'patient', launchedBefore: false }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ language, launchedBefore }) => ({ language, launchedBefore }),
      skipHydration: true,
    },
  ),
);

usePreferences.subscribe(({ language }) => showLanguage(language));

export const usePictureMode = (): boolean => usePreferences(({ pictureMode }) => pictureMode);

export const useAccent = (): Accent => usePreferences(({ role }) => accents[role]);
