import Constants from 'expo-constants';

import type { CrashReporterAdapter } from './crashReporterAdapter';

/** Starts reporting unhandled errors, if the build has a Firebase service file. */
export function createNativeCrashReporter(): CrashReporterAdapter {
  if (!Constants.expoConfig?.extra?.hasFirebase) return { reportError: () => {} };
  // Imported on demand, because other builds do not link Firebase's native modules.
  const pendingReporter = import('./crashlytics').then((module) => module.startCrashlytics());
  return {
    reportError: (error) => void pendingReporter.then((reporter) => reporter.reportError(error)),
  };
}
