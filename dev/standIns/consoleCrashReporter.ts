import type { CrashReporterAdapter } from '@/adapters/crashReporter/crashReporterAdapter';
import { redactError } from '@/domain/redactError';

/** Logs what a phone would send to Crashlytics. */
export const consoleCrashReporter: CrashReporterAdapter = {
  reportError: (error) => console.info(`Crash report: ${redactError(error).stack}`),
};
