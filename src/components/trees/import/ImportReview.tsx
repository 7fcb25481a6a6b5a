import type { ReactElement } from 'react';

import type { PickedDocument } from '@/adapters/documentPicker/documentPickerAdapter';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { IMPORT_FIELD_LABELS, listMissingFields } from '@/domain/inventory/importColumns';
import { useImportPreview } from '@/hooks/useImportPreview';
import { describeTreeTableError } from '@/services/trees/readTreeTable';

import { ColumnMatches } from './ColumnMatches';
import { ImportButton } from './ImportButton';
import { ImportProgress } from './ImportProgress';
import { PreviewRows } from './PreviewRows';

interface ImportReviewProps {
  document: PickedDocument;
  onChooseFile: () => void;
  onCancel: () => void;
}

/** Shows what importing `document` would do, and imports it once the user confirms. */
export function ImportReview({
  document,
  onChooseFile,
  onCancel,
}: ImportReviewProps): ReactElement {
  const { table, readError, mapping, preview, progress, setMapping, refreshPreview } =
    useImportPreview(document);
  const titles = { title: 'Import a tree list', subtitle: document.name };
  const chooseAction = { label: 'Choose another file', onPress: onChooseFile };

  if (!table) {
    return (
      <Screen header={<ScreenHeader {...titles} />}>
        {readError ? (
          <EmptyState
            icon="file-alert-outline"
            tone="critical"
            title="Can't import this file"
            message={describeTreeTableError(readError)}
          >
            <Button {...chooseAction} />
          </EmptyState>
        ) : (
          <ImportProgress label="Reading the file…" progress={progress} onCancel={onCancel} />
        )}
      </Screen>
    );
  }

  const missingField = listMissingFields(mapping).at(0);
  return (
    <Screen
      header={
        <ScreenHeader {...titles} action={{ ...chooseAction, icon: 'folder-open-outline' }} />
      }
      footer={<ImportButton trees={preview?.acceptedTrees ?? []} onDuplicateTag={refreshPreview} />}
    >
      {preview && <PreviewRows {...preview} />}
      {!preview && !missingField && (
        <ImportProgress label="Checking the rows…" progress={progress} onCancel={onCancel} />
      )}
      {missingField && (
        <Banner
          message={`Choose the column that holds the ${IMPORT_FIELD_LABELS[missingField].toLowerCase()}`}
          detail={
            missingField === 'tag'
              ? 'Each tree needs a tag of its own.'
              : 'Positions must be in degrees. Convert eastings and northings first.'
          }
        />
      )}
      <ColumnMatches table={table} mapping={mapping} onChange={setMapping} />
    </Screen>
  );
}
