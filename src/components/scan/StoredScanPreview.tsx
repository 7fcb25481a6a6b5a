import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressState } from '@/components/ui/ProgressState';
import { limitFindings } from '@/domain/capture/limitFindings';
import { useScan } from '@/hooks/useScan';
import { useScanPreview } from '@/hooks/useScanPreview';

import { ScanFigures } from './ScanFigures';
import { ScanLimitNotice } from './ScanLimitNotice';
import { ScanOutlines } from './ScanOutlines';
import { SidePicture } from './SidePicture';

const FAILURE_STATES = {
  unavailable: {
    icon: 'cloud-off-outline',
    tone: 'monitor',
    title: 'Not downloaded yet',
    message: 'The scan downloads when you have signal.',
  },
  unreadable: {
    icon: 'file-alert-outline',
    tone: 'critical',
    title: 'Can’t open this scan',
    message: 'Its outlines and measurements are safe. Try again, or replace the scan.',
  },
} as const;

/** A stored scan's picture and what it shows, or why it cannot be shown yet. */
export function StoredScanPreview({ scanId }: { scanId: string }): ReactElement {
  const { preview, progress, failure, retry } = useScanPreview(scanId);
  const { data: scan } = useScan(scanId);
  if (failure) {
    return (
      <EmptyState {...FAILURE_STATES[failure]}>
        <Button label="Try again" variant="outline" onPress={retry} />
      </EmptyState>
    );
  }
  if (!preview) {
    return (
      <ProgressState
        icon="cube-scan"
        title="Loading the scan"
        message="The other steps do not have to wait for it."
        progress={progress}
      />
    );
  }
  const findings = scan ? limitFindings(preview.findings, scan.method) : preview.findings;
  return (
    <>
      <SidePicture preview={preview} />
      <ScanFigures findings={findings} />
      <ScanLimitNotice findings={findings} />
      <ScanOutlines sections={findings.sections} />
    </>
  );
}
