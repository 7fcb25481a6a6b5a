/** The browser entry: the whole app, with stand-ins for everything that needs a phone. */
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import type { Adapters } from '@/adapters/adapters';
import { createApp } from '@/App';
import { parseApiUrl } from '@/services/api/parseApiUrl';

import { useDevSettings } from './devSettings';
import { DepthScannerSection } from './panel/DepthScannerSection';
import { DevPanel } from './panel/DevPanel';
import { ExportSection } from './panel/ExportSection';
import { InstrumentSections } from './panel/InstrumentSections';
import { PhoneSection } from './panel/PhoneSection';
import { browserDatePicker } from './standIns/browserDatePicker';
import { browserDocumentPicker } from './standIns/browserDocumentPicker';
import { createBrowserPhotoPicker } from './standIns/browserPhotoPicker';
import { browserPrinter } from './standIns/browserPrinter';
import { browserViewCapture } from './standIns/browserViewCapture';
import { consoleCrashReporter } from './standIns/consoleCrashReporter';
import { createSimulatedConnectivity } from './standIns/connectivity/simulatedConnectivity';
import { createSimulatedDepthScanner } from './standIns/depthScanner/simulatedDepthScanner';
import { createFieldSimulator } from './standIns/field/fieldSimulator';
import { createBrowserFiles } from './standIns/files/browserFiles';
import { createSimulatedLocation } from './standIns/location/simulatedLocation';
import { drawnMap } from './standIns/map/drawnMap';
import { browserSharing } from './standIns/sharing/browserSharing';

const initialSettings = useDevSettings.getState();
const simulator = createFieldSimulator();
const depthScanner = createSimulatedDepthScanner();

const connectivity = createSimulatedConnectivity();
connectivity.setOnline(!initialSettings.isOffline);
useDevSettings.subscribe(({ isOffline }) => connectivity.setOnline(!isOffline));

const adapters: Adapters = {
  ...simulator.adapters,
  connectivity,
  crashReporter: consoleCrashReporter,
  datePicker: browserDatePicker,
  depthScanner,
  deviceSettings: {
    openSettings: async () => window.alert('A phone opens its settings here. Use the Dev panel.'),
  },
  documentPicker: browserDocumentPicker,
  files: createBrowserFiles(connectivity),
  haptics: { playTick: () => {}, playSuccess: () => {} },
  location: createSimulatedLocation(() => useDevSettings.getState().locationProblem),
  map: initialSettings.isMapsKeyMissing ? { MapView: null } : drawnMap,
  photoPicker: createBrowserPhotoPicker(() => simulator.conditions.getState().isCameraDenied),
  printer: browserPrinter,
  sharing: browserSharing,
  viewCapture: browserViewCapture,
};
const apiUrl = initialSettings.apiUrl ?? process.env.EXPO_PUBLIC_API_URL;
const App = createApp(adapters, parseApiUrl(apiUrl, { isRelease: false }));

function DevRoot(): ReactElement {
  return (
    <>
      <App />
      <DevPanel>
        <PhoneSection />
        <InstrumentSections simulator={simulator} />
        <DepthScannerSection scanner={depthScanner} />
        <ExportSection />
      </DevPanel>
    </>
  );
}

registerRootComponent(DevRoot);
