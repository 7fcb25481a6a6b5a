export interface DeviceSettingsAdapter {
  /** Opens this app's page in the device settings, where permissions are granted. */
  openSettings(): Promise<void>;
}
