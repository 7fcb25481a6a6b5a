import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export const DEV_SETTINGS_KEY = 'windfirm-dev-settings';

export interface DevSettings {
  /** Overrides EXPO_PUBLIC_API_URL, so that one exported build serves any test server. */
  apiUrl: string | null;
  isOffline: boolean;
  locationProblem: 'denied' | 'servicesOff' | 'noFix' | null;
  /** Simulates an Android build without a maps key. It is read once, at start. */
  isMapsKeyMissing: boolean;
}

const DEFAULT_SETTINGS: DevSettings = {
  apiUrl: null,
  isOffline: false,
  locationProblem: null,
  isMapsKeyMissing: false,
};

/** The simulated phone's conditions. They are kept in localStorage across reloads. */
export const useDevSettings = create<DevSettings>()(
  persist(() => DEFAULT_SETTINGS, { name: DEV_SETTINGS_KEY }),
);
