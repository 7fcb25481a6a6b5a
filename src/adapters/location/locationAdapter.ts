import type { Coordinates } from '@/domain/inventory/coordinates';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationFix extends Coordinates {
  /** The radius of uncertainty, or null where the device reports none. */
  accuracyM: number | null;
}

export interface LocationAdapter {
  /** Whether the device-wide location switch is on. */
  hasServicesEnabled(): Promise<boolean>;
  /** Reads the permission without prompting the user. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Rejects, or stays pending, when the device gets no fix. */
  getFix(): Promise<LocationFix>;
}
