import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { ProgressBar } from '@/components/ui/ProgressBar';

interface ImportProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function ImportProgress({ label, progress, onCancel }: ImportProgressProps): ReactElement {
  return (
    <Card>
      <GroupHeading title={label} action={{ label: 'Cancel', onPress: onCancel }} />
      <ProgressBar label={label} progress={progress} />
    </Card>
  );
}
