import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { LandscapePhotoError, takePhoto, type PhotoRequest } from '@/services/capture/photoSets';

import { useAdapters } from './useAdapters';
import { useDraft } from './useDraft';
import { useFeedback } from './useFeedback';
import { useSession } from './useSession';

function describeFailure(error: Error): string {
  return error instanceof LandscapePhotoError
    ? 'That photo came out sideways. Hold the phone upright and take it again.'
    : 'That photo was not saved. Check for free space and take it again.';
}

/** Takes a photo and saves it in the photo set with `scanId`. */
export function useTakePhoto(scanId: string): UseMutationResult<void, Error, PhotoRequest> {
  const session = useSession();
  const { haptics } = useAdapters();
  const assessmentId = useDraft().assessment.id;
  const { showToast } = useFeedback();
  return useMutation({
    mutationFn: (request) => takePhoto(session, { id: scanId, assessmentId }, request),
    onSuccess: () => haptics.playTick(),
    onError: (error) => showToast(describeFailure(error), 'error'),
  });
}
