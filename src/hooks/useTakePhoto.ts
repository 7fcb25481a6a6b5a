import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { CameraHandle } from '@/adapters/camera/cameraAdapter';
import { savePhoto, type NewPhoto } from '@/services/capture/jobScans';

import { useAdapters } from './useAdapters';
import { useDraft } from './useDraft';
import { useFeedback } from './useFeedback';
import { useSession } from './useSession';

type Shot = Omit<NewPhoto, 'jpegBytes'> & { camera: CameraHandle };

/** Takes a photo and saves it in the photo set with `scanId`. */
export function useTakePhoto(scanId: string): UseMutationResult<void, Error, Shot> {
  const session = useSession();
  const { haptics } = useAdapters();
  const { assessment } = useDraft();
  const { showToast } = useFeedback();
  return useMutation({
    async mutationFn({ camera, ...shot }) {
      const { jpegBytes, widthPx, heightPx } = await camera.takePhoto();
      // The system can still rotate a photo just after the phone is turned upright.
      if (widthPx > heightPx) throw new Error(`widthPx ${widthPx} exceeds heightPx ${heightPx}`);
      await savePhoto(session, { id: scanId, assessmentId: assessment.id }, { ...shot, jpegBytes });
    },
    onSuccess: () => haptics.playTick(),
    onError: () =>
      showToast('That photo was not saved. Check for free space and take it again.', 'error'),
  });
}
