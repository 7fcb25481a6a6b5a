import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { redactError } from '@/domain/redactError';

import type { CrashReporterAdapter } from './crashReporterAdapter';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, error: unknown) => void;
  }): void;
};

/** Sends uncaught errors and unhandled rejections to Crashlytics, without their messages. */
export function startCrashlytics(): CrashReporterAdapter {
  // This call installs the library's global handler, which would send each error's message.
  const crashlytics = getCrashlytics();
  const reportError = (error: unknown): void => recordError(crashlytics, redactError(error));

  // Collection is off in a debug build, whose error screen needs the message.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const libraryHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => libraryHandler(redactError(error), isFatal));
    // The library tracks only the rejections of the Promise polyfill, which Hermes does not use.
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_rejectionId, error) => reportError(error),
    });
  }
  return { reportError };
}
