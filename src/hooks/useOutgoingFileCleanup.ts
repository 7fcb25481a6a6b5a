import { useEffect } from 'react';

import { useAdapters } from './useAdapters';

/** Deletes exports and reports while no session is open: at start, sign-out and account deletion. */
export function useOutgoingFileCleanup(hasSession: boolean): void {
  const { crashReporter, sharing } = useAdapters();
  useEffect(() => {
    if (!hasSession) sharing.deleteFiles().catch(crashReporter.reportError);
  }, [crashReporter, hasSession, sharing]);
}
