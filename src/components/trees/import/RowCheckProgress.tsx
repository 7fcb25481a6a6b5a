import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { ProgressBar } from '@/components/ui/ProgressBar';

const TITLE = 'Checking the rows…';

interface RowCheckProgressProps {
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function RowCheckProgress({ progress, onCancel }: RowCheckProgressProps): ReactElement {
  return (
    <Card>
      <GroupHeading title={TITLE} action={{ label: 'Cancel', onPress: onCancel }} />
      <ProgressBar label={TITLE} progress={progress} />
    </Card>
  );
}
