import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { PickedDocument } from '@/adapters/documentPicker/documentPickerAdapter';
import type { PhotoSetScale, Scan } from '@/domain/records';
import { saveLazFile } from '@/services/capture/jobScans';
import { finishPhotoSet, savePendingScale } from '@/services/capture/photoSets';

import { useDraft } from './useDraft';
import { useFeedback } from './useFeedback';
import { useLidarCheckpoint } from './useLidarCheckpoint';
import { useSession } from './useSession';

type Mutation<Variables> = UseMutationResult<void, Error, Variables>;

/** A write to this device's storage, whose failure is shown in a toast. */
function useStorageMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<void>,
): Mutation<Variables> {
  const { showToast } = useFeedback();
  return useMutation({
    mutationFn,
    onError: () => showToast('That could not be saved. Free some space and try again.', 'error'),
  });
}

export function useSavePendingScale(scanId: string): Mutation<PhotoSetScale> {
  const session = useSession();
  return useStorageMutation((scale) => savePendingScale(session, scanId, scale));
}

export function useFinishPhotoSet(scanId: string): Mutation<PhotoSetScale> {
  const session = useSession();
  return useStorageMutation((scale) => finishPhotoSet(session, scanId, scale));
}

export function useSaveLazFile(): Mutation<PickedDocument> {
  const session = useSession();
  const { assessment } = useDraft();
  return useStorageMutation((document) => saveLazFile(session, assessment.id, document));
}

/** The server starts a failed job again when its scan is pushed. */
export function useRetryJob(): Mutation<Scan> {
  const { store } = useSession();
  return useStorageMutation((scan) => store.saveScan({ ...scan, job: null }));
}

export function useDiscardJobScan(): Mutation<string> {
  const { store } = useSession();
  return useStorageMutation((scanId) => store.deleteScan(scanId));
}

export function useDiscardLidarScan(): Mutation<void> {
  const checkpoint = useLidarCheckpoint();
  return useStorageMutation(() => checkpoint.deleteFiles());
}
