import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { FileRow } from '@/components/export/FileRow';
import { ShareFileButton } from '@/components/export/ShareFileButton';
import type { ResultProps } from '@/components/result/resultProps';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/constants/theme';
import { formatCount } from '@/domain/numbers';

import { useReportFile } from './useReportFile';

const REPORT_ICON = 'file-document-outline';

interface ReportProps extends ResultProps {
  onClose: () => void;
}

/** Prints the report while open, then offers it to the share sheet. */
export function ReportSheet({ isOpen, ...props }: ReportProps & { isOpen: boolean }): ReactElement {
  return (
    <Sheet title="PDF report" isOpen={isOpen} onClose={props.onClose}>
      <ReportStatus {...props} />
    </Sheet>
  );
}

function ReportStatus({ tree, assessment, onClose }: ReportProps): ReactElement {
  const { data: report, isError, progress, refetch } = useReportFile({ tree, assessment });

  if (isError) {
    return (
      <>
        <Banner
          tone="critical"
          message="The report could not be made"
          detail="Check that this phone has free storage."
        />
        <Button label="Try again" icon="refresh" onPress={() => void refetch()} />
      </>
    );
  }
  if (!report) {
    return (
      <>
        <ListRow
          icon={REPORT_ICON}
          title="Making the report…"
          trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
        />
        <ProgressBar label="Report" progress={progress} />
        <Button label="Cancel" variant="outline" onPress={onClose} />
      </>
    );
  }
  const isComplete = report.missingPhotoCount === 0;
  return (
    <>
      <FileRow file={report.file} icon={REPORT_ICON} />
      {assessment.state !== 'final' && (
        <Banner tone="unassessed" message="Marked as a draft until you finalise" />
      )}
      {!isComplete && (
        <Banner
          message={`${formatCount(report.missingPhotoCount, 'photo is', 'photos are')} left out`}
          detail="Photos from another device need a connection the first time."
        />
      )}
      <ShareFileButton label="Share report" file={report.file} opensOnMount={isComplete} />
    </>
  );
}
