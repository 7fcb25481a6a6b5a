/** Runs `cleanUp` when `signal` aborts, or at once if it already has. */
export function runOnAbort(signal: AbortSignal, cleanUp: () => void): void {
  if (signal.aborted) cleanUp();
  else signal.addEventListener('abort', cleanUp);
}

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export function waitUnlessAborted(durationMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, durationMs);
    runOnAbort(signal, () => {
      clearTimeout(timer);
      resolve();
    });
  });
}
