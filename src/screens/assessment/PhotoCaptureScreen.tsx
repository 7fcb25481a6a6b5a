import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CaptureGate } from '@/components/capture/CaptureGate';
import { PhotoCapture } from '@/components/capture/PhotoCapture';

/** `scanId` is that of an unfinished photo set, or a new id to start one. */
export function PhotoCaptureScreen({ route }: StaticScreenProps<{ scanId: string }>): ReactElement {
  return (
    <CaptureGate title="Photo set">
      <PhotoCapture scanId={route.params.scanId} />
    </CaptureGate>
  );
}
