import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';

import { nativeBarometer } from '@/adapters/barometer/nativeBarometer';
import { nativeBluetooth } from '@/adapters/bluetooth/nativeBluetooth';
import { nativeCamera } from '@/adapters/camera/nativeCamera';
import { createNativeConnectivity } from '@/adapters/connectivity/nativeConnectivity';
import { createNativeCrashReporter } from '@/adapters/crashReporter/nativeCrashReporter';
import { nativeDatePicker } from '@/adapters/datePicker/nativeDatePicker';
import { nativeDepthScanner } from '@/adapters/depthScanner/nativeDepthScanner';
import { nativeDeviceSettings } from '@/adapters/deviceSettings/nativeDeviceSettings';
import { nativeDocumentPicker } from '@/adapters/documentPicker/nativeDocumentPicker';
import { nativeFiles } from '@/adapters/files/nativeFiles';
import { nativeHaptics } from '@/adapters/haptics/nativeHaptics';
import { nativeLocation } from '@/adapters/location/nativeLocation';
import { nativeMap } from '@/adapters/map/nativeMap';
import { nativeMotion } from '@/adapters/motion/nativeMotion';
import { nativePhotoPicker } from '@/adapters/photoPicker/nativePhotoPicker';
import { nativePrinter } from '@/adapters/printer/nativePrinter';
import { nativeSharing } from '@/adapters/sharing/nativeSharing';
import { nativeViewCapture } from '@/adapters/viewCapture/nativeViewCapture';
import { createApp } from '@/App';
import { parseApiUrl } from '@/services/api/parseApiUrl';

void SplashScreen.preventAutoHideAsync();

const adapters = {
  barometer: nativeBarometer,
  bluetooth: nativeBluetooth,
  camera: nativeCamera,
  connectivity: createNativeConnectivity(),
  crashReporter: createNativeCrashReporter(),
  datePicker: nativeDatePicker,
  depthScanner: nativeDepthScanner,
  deviceSettings: nativeDeviceSettings,
  documentPicker: nativeDocumentPicker,
  files: nativeFiles,
  haptics: nativeHaptics,
  location: nativeLocation,
  map: nativeMap,
  motion: nativeMotion,
  photoPicker: nativePhotoPicker,
  printer: nativePrinter,
  sharing: nativeSharing,
  viewCapture: nativeViewCapture,
};
const apiUrl = parseApiUrl(Constants.expoConfig?.extra?.apiUrl, { isRelease: !__DEV__ });

registerRootComponent(createApp(adapters, apiUrl));
