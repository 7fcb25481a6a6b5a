import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ScanImportFlow, type ImportFailure } from '@/components/scan/ScanImportFlow';
import type { Scan } from '@/domain/records';
import { useLidarCheckpoint } from '@/hooks/useLidarCheckpoint';
import { useSession } from '@/hooks/useSession';
import { FileUnavailableError } from '@/services/files/fileStore';
import { createJobSource, createLidarSource } from '@/services/scans/scanSources';

type CaptureReviewScreenProps = StaticScreenProps<{ jobScan: Scan } | { lidarCapturedAt: string }>;

const UNAVAILABLE = {
  icon: 'cloud-off-outline',
  tone: 'monitor',
  title: 'Can’t download the model',
  message: 'Open it again when you have signal. The other steps do not have to wait for it.',
} as const;

const UNUSABLE = {
  icon: 'cube-off-outline',
  tone: 'critical',
  title: 'Can’t open this scan',
  message: 'It has too few points, or is damaged. Discard it and capture the trunk again.',
} as const;

/** Opens the draft's LiDAR scan, or a model that the server built, in the import preview. */
export function CaptureReviewScreen({ route: { params } }: CaptureReviewScreenProps): ReactElement {
  const navigation = useNavigation();
  const session = useSession();
  const checkpoint = useLidarCheckpoint();
  const [source] = useState(() =>
    'jobScan' in params
      ? createJobSource(session, params.jobScan)
      : createLidarSource(checkpoint, params.lidarCapturedAt),
  );

  function describeFailure(error: Error): ImportFailure {
    return {
      state: error instanceof FileUnavailableError ? UNAVAILABLE : UNUSABLE,
      button: { label: 'Go back', onPress: navigation.goBack },
    };
  }

  return (
    <ScanImportFlow title="Check the scan" source={source} describeFailure={describeFailure} />
  );
}
