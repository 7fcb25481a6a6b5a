import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { ProgressState } from '@/components/ui/ProgressState';
import { Screen } from '@/components/ui/Screen';
import type { ExportRequest } from '@/domain/export/exportScope';
import { formatCount } from '@/domain/numbers';
import { useExportArchive } from '@/hooks/useExportArchive';
import { useExportCounts } from '@/hooks/useExportCounts';
import { ArchiveTooLargeError } from '@/services/export/zipWriter';

import { FileRow } from './FileRow';
import { ResultImage } from './ResultImage';
import { ShareFileButton } from './ShareFileButton';
import { useOffscreenCapture } from './useOffscreenCapture';

interface ExportRunProps {
  header: ReactNode;
  request: ExportRequest;
  /** Must unmount this component, which cancels a running export. */
  onClose: () => void;
}

/** A screen that writes the ZIP and then opens the share sheet. */
export function ExportRun({ header, request, onClose }: ExportRunProps): ReactElement {
  const { offscreenView, captureElement } = useOffscreenCapture();
  const {
    data: file,
    error,
    progress,
    isFetching,
    refetch,
  } = useExportArchive(request, (tree, assessment) =>
    captureElement(<ResultImage tree={tree} assessment={assessment} />),
  );

  return (
    <Screen
      header={header}
      footer={
        <>
          {file && <ShareFileButton label="Share ZIP" file={file} opensOnMount />}
          {error && <Button label="Try again" icon="refresh" onPress={() => void refetch()} />}
          <Button label={file ? 'Done' : 'Cancel'} variant="outline" onPress={onClose} />
        </>
      }
    >
      {offscreenView}
      {isFetching && <ExportProgress progress={progress} />}
      {error && <ExportFailure error={error} />}
      {file && (
        <>
          <ExportSuccess request={request} />
          <ListCard>
            <FileRow file={file} icon="folder-zip-outline" />
          </ListCard>
        </>
      )}
    </Screen>
  );
}

function ExportProgress({ progress }: { progress: number }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <ProgressState
      icon="folder-zip-outline"
      title="Packing your export"
      message="Keep Windfirm open. It needs no signal."
      progress={progress}
    />
  );
}

function ExportSuccess({ request }: { request: ExportRequest }): ReactElement {
  const { treeCount, assessmentCount, resultCount } = useExportCounts(request.scope);
  const contents = [formatCount(treeCount, 'tree'), formatCount(assessmentCount, 'assessment')];
  if (request.includesImages) contents.push(formatCount(resultCount, 'image'));
  return (
    <EmptyState
      icon="check-bold"
      tone="stable"
      title="Export ready"
      message={contents.join(' · ')}
    />
  );
}

function ExportFailure({ error }: { error: Error }): ReactElement {
  const message =
    error instanceof ArchiveTooLargeError
      ? 'It is too large for one ZIP. Export a site at a time, or leave out the images.'
      : 'Your trees are unchanged. Free some storage on this phone and try again.';
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="critical"
      title="The export did not finish"
      message={message}
    />
  );
}
