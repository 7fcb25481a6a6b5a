import type { BarometerAdapter } from './barometer/barometerAdapter';
import type { BluetoothAdapter } from './bluetooth/bluetoothAdapter';
import type { CameraAdapter } from './camera/cameraAdapter';
import type { ConnectivityAdapter } from './connectivity/connectivityAdapter';
import type { CrashReporterAdapter } from './crashReporter/crashReporterAdapter';
import type { DatePickerAdapter } from './datePicker/datePickerAdapter';
import type { DepthScannerAdapter } from './depthScanner/depthScannerAdapter';
import type { DeviceSettingsAdapter } from './deviceSettings/deviceSettingsAdapter';
import type { DocumentPickerAdapter } from './documentPicker/documentPickerAdapter';
import type { FilesAdapter } from './files/filesAdapter';
import type { HapticsAdapter } from './haptics/hapticsAdapter';
import type { LocationAdapter } from './location/locationAdapter';
import type { MapAdapter } from './map/mapAdapter';
import type { MotionAdapter } from './motion/motionAdapter';
import type { PhotoPickerAdapter } from './photoPicker/photoPickerAdapter';
import type { PrinterAdapter } from './printer/printerAdapter';
import type { SharingAdapter } from './sharing/sharingAdapter';
import type { ViewCaptureAdapter } from './viewCapture/viewCaptureAdapter';

/** Every capability that needs a phone. The entry point passes the implementations. */
export interface Adapters {
  barometer: BarometerAdapter;
  bluetooth: BluetoothAdapter;
  camera: CameraAdapter;
  connectivity: ConnectivityAdapter;
  crashReporter: CrashReporterAdapter;
  datePicker: DatePickerAdapter;
  depthScanner: DepthScannerAdapter;
  deviceSettings: DeviceSettingsAdapter;
  documentPicker: DocumentPickerAdapter;
  files: FilesAdapter;
  haptics: HapticsAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  motion: MotionAdapter;
  photoPicker: PhotoPickerAdapter;
  printer: PrinterAdapter;
  sharing: SharingAdapter;
  viewCapture: ViewCaptureAdapter;
}
