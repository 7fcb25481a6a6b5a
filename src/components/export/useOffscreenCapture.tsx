import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskCancelledError } from '@/domain/task';
import { useAdapters } from '@/hooks/useAdapters';
import { createId } from '@/services/ids';

const IMAGE_WIDTH = 420;

interface CaptureJob {
  /** A different key remounts the view, which then reports its layout again. */
  key: string;
  element: ReactElement;
  resolve: (view: View) => void;
}

interface OffscreenCapture {
  /** Must be rendered. It takes no space and is hidden from screen readers. */
  offscreenView: ReactElement | null;
  /** Returns a PNG of `element`. Calls must not overlap. */
  captureElement: (element: ReactElement) => Promise<Uint8Array>;
}

function waitForFrame(): Promise<number> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

function OffscreenView({ job }: { job: CaptureJob }): ReactElement {
  const viewRef = useRef<View>(null);
  // Charts draw once they know their size, in the render that also sets this state.
  const [hasLayout, setHasLayout] = useState(false);

  useEffect(() => {
    if (hasLayout && viewRef.current) job.resolve(viewRef.current);
  }, [hasLayout, job]);

  return (
    <View aria-hidden style={styles.clip}>
      <View
        ref={viewRef}
        testID="offscreen-view"
        collapsable={false}
        style={styles.view}
        onLayout={() => setHasLayout(true)}
      >
        {job.element}
      </View>
    </View>
  );
}

export function useOffscreenCapture(): OffscreenCapture {
  const { viewCapture } = useAdapters();
  const [job, setJob] = useState<CaptureJob | null>(null);
  const rejectJobRef = useRef<(error: Error) => void>(null);

  useEffect(() => () => rejectJobRef.current?.(new TaskCancelledError()), []);

  async function captureElement(element: ReactElement): Promise<Uint8Array> {
    const view = await new Promise<View>((resolve, reject) => {
      rejectJobRef.current = reject;
      setJob({ key: createId(), element, resolve });
    });
    // Native views are mounted in the frame after React's commit.
    await waitForFrame();
    return viewCapture.capturePng(view).finally(() => setJob(null));
  }

  return { offscreenView: job && <OffscreenView key={job.key} job={job} />, captureElement };
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', left: -IMAGE_WIDTH, width: 1, height: 1, overflow: 'hidden' },
  view: { position: 'absolute', width: IMAGE_WIDTH },
});
