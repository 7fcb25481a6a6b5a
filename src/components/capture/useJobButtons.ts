import { useNavigation } from '@react-navigation/native';

import type { ButtonProps } from '@/components/ui/Button';
import type { JobAction } from '@/domain/capture/describeJob';
import type { Scan } from '@/domain/records';
import { useDiscardJobScan, useRetryJob } from '@/hooks/useCaptureMutations';
import { useFeedback } from '@/hooks/useFeedback';
import { useRetrySync } from '@/hooks/useSyncMutations';
import { createId } from '@/services/ids';

type JobButtons = Record<JobAction | 'discard', Pick<ButtonProps, 'label' | 'onPress'>>;

/** Returns what the user can do with a photo set or a LAZ file. */
export function useJobButtons(scan: Scan): JobButtons {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const discardScan = useDiscardJobScan();
  const retryJob = useRetryJob();
  const retrySync = useRetrySync();
  const scanId = scan.id;

  async function confirmDiscard(onConfirm?: () => void): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: scan.photoSet ? 'Discard these photos?' : 'Discard this file?',
      message: scan.photoSet
        ? 'They are deleted from this phone and from the server.'
        : 'Windfirm’s copy is deleted. Your own file stays where it is.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    discardScan.mutate(scanId);
    onConfirm?.();
  }

  return {
    continuePhotos: {
      label: 'Continue the photo set',
      onPress: () => navigation.navigate('PhotoCapture', { scanId }),
    },
    takeNewPhotos: {
      label: 'Take the photos again',
      onPress: () =>
        void confirmDiscard(() => navigation.navigate('PhotoCapture', { scanId: createId() })),
    },
    correctScale: {
      label: 'Correct the scale',
      onPress: () => navigation.navigate('PhotoScale', { scanId }),
    },
    retryUpload: { label: 'Try again', onPress: () => retrySync.mutate() },
    retryJob: { label: 'Try again', onPress: () => retryJob.mutate(scan) },
    review: {
      label: 'Check the model',
      onPress: () => navigation.navigate('CaptureReview', { jobScan: scan }),
    },
    discard: {
      label: scan.photoSet ? 'Discard the photos' : 'Discard the file',
      onPress: () => void confirmDiscard(),
    },
  };
}
