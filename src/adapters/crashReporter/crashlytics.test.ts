import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { startCrashlytics } from './crashlytics';
import { createNativeCrashReporter } from './nativeCrashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const ERROR = new RangeError('tag T-014 is taken');
const REDACTED_ERROR = new Error('RangeError');
const libraryHandler = jest.fn();
const setGlobalHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

function startReporter({ isCrashlyticsCollectionEnabled = true } = {}) {
  (getCrashlytics as jest.Mock).mockReturnValue({ isCrashlyticsCollectionEnabled });
  return startCrashlytics();
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(globalThis, {
    ErrorUtils: { getGlobalHandler: () => libraryHandler, setGlobalHandler },
    HermesInternal: { enablePromiseRejectionTracker },
  });
});

it('records a caught error without its message', () => {
  startReporter().reportError(ERROR);

  expect(recordError).toHaveBeenCalledWith(expect.anything(), REDACTED_ERROR);
});

it("redacts an uncaught error before the library's handler receives it", () => {
  startReporter();
  const [globalHandler] = setGlobalHandler.mock.lastCall;

  globalHandler(ERROR, true);

  expect(libraryHandler).toHaveBeenCalledWith(REDACTED_ERROR, true);
});

it('records an unhandled rejection without its message', () => {
  startReporter();
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, ERROR);

  expect(recordError).toHaveBeenCalledWith(expect.anything(), REDACTED_ERROR);
});

it('keeps the global handler when collection is off', () => {
  startReporter({ isCrashlyticsCollectionEnabled: false });

  expect(setGlobalHandler).not.toHaveBeenCalled();
});

it('does not start Crashlytics in a build without a service file', async () => {
  createNativeCrashReporter().reportError(ERROR);
  await new Promise((resolve) => setTimeout(resolve));

  expect(getCrashlytics).not.toHaveBeenCalled();
});
