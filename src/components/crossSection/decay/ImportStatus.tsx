import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { describeTomographyProblem } from '@/domain/tomography/describeTomographyProblem';
import { TomographyError } from '@/domain/tomography/tomographyError';
import type { TomographyImport } from '@/hooks/useTomographyImport';
import { useUnits } from '@/hooks/useUnits';

/** The progress of an import, or the cause of its failure. */
export function ImportStatus({
  progress,
  error,
  cancelImport,
}: TomographyImport): ReactElement | null {
  const units = useUnits();
  if (progress !== null) {
    return (
      <Card>
        <GroupHeading
          title="Reading the file…"
          action={{ label: 'Cancel', onPress: cancelImport }}
        />
        <ProgressBar label="Reading the tomography file" progress={progress} />
      </Card>
    );
  }
  if (error instanceof TomographyError) {
    return (
      <Banner
        tone="critical"
        message="Tomography file not recognised"
        detail={describeTomographyProblem(error.problem, units)}
      />
    );
  }
  return (
    error && (
      <Banner
        tone="critical"
        message="Can’t import the file"
        detail="It could not be read or stored. Check that it is downloaded and that the phone has free space."
      />
    )
  );
}
