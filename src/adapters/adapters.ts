import type { DeviceSettingsAdapter } from './deviceSettings/deviceSettingsAdapter';
import type { DocumentPickerAdapter } from './documentPicker/documentPickerAdapter';
import type { HapticsAdapter } from './haptics/hapticsAdapter';

/** Every capability that needs a phone. The entry point passes the implementations. */
export interface Adapters {
  deviceSettings: DeviceSettingsAdapter;
  documentPicker: DocumentPickerAdapter;
  haptics: HapticsAdapter;
}
