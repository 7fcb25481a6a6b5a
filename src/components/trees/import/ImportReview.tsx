import type { ReactElement } from 'react';

import type { PickedDocument } from '@/adapters/documentPicker/documentPickerAdapter';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressState } from '@/components/ui/ProgressState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import {
  IMPORT_FIELD_LABELS,
  type ImportField,
  listMissingFields,
} from '@/domain/inventory/importColumns';
import { formatCount } from '@/domain/numbers';
import { useImportPreview } from '@/hooks/useImportPreview';
import { useTreeImport } from '@/hooks/useTreeImport';
import { describeTreeTableError } from '@/services/trees/readTreeTable';

import { ColumnMatches } from './ColumnMatches';
import { PreviewRows } from './PreviewRows';

interface ImportReviewProps {
  document: PickedDocument;
  onChooseFile: () => void;
  onCancel: () => void;
}

function MissingColumnBanner({ field }: { field: ImportField }): ReactElement {
  return (
    <Banner
      message={`Choose the column that holds the ${IMPORT_FIELD_LABELS[field].toLowerCase()}`}
      detail={
        field === 'tag'
          ? 'Each tree needs a tag of its own.'
          : 'Positions must be in degrees. Convert eastings and northings first.'
      }
    />
  );
}

/** Shows what importing `document` would do, and imports it once the user confirms. */
export function ImportReview({
  document,
  onChooseFile,
  onCancel,
}: ImportReviewProps): ReactElement {
  const { table, readError, mapping, preview, progress, setMapping, refreshPreview } =
    useImportPreview(document);
  const treeImport = useTreeImport(refreshPreview);
  const titles = { title: 'Import a tree list', subtitle: document.name };
  const chooseAction = { label: 'Choose another file', onPress: onChooseFile };
  const acceptedTrees = preview?.acceptedTrees ?? [];
  const treeCountText = formatCount(acceptedTrees.length, 'tree');
  const missingField = listMissingFields(mapping).at(0);

  if (readError) {
    return (
      <Screen header={<ScreenHeader {...titles} />}>
        <EmptyState
          icon="file-alert-outline"
          tone="critical"
          title="Can’t import this file"
          message={describeTreeTableError(readError)}
        >
          <Button {...chooseAction} />
        </EmptyState>
      </Screen>
    );
  }

  if (!table || (!preview && !missingField)) {
    return (
      <Screen
        header={<ScreenHeader {...titles} />}
        footer={<Button label="Cancel" variant="outline" onPress={onCancel} />}
      >
        <ProgressState
          icon="file-delimited-outline"
          title={table ? 'Checking the rows' : 'Reading the file'}
          message="Nothing is saved until you confirm."
          progress={progress}
        />
      </Screen>
    );
  }

  if (treeImport.isSaving) {
    return (
      <Screen
        header={<ScreenHeader {...titles} />}
        footer={<Button label="Cancel" variant="outline" onPress={treeImport.cancelImport} />}
      >
        <ProgressState
          icon="table-arrow-down"
          title={`Adding ${treeCountText}`}
          message="If you cancel, your list stays as it was."
          progress={treeImport.progress}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader {...titles} action={{ ...chooseAction, icon: 'folder-open-outline' }} />
      }
      footer={
        <Button
          label={acceptedTrees.length > 0 ? `Import ${treeCountText}` : 'Import'}
          isDisabled={acceptedTrees.length === 0}
          onPress={() => treeImport.startImport(acceptedTrees)}
        />
      }
    >
      {preview && <PreviewRows {...preview} />}
      {missingField && <MissingColumnBanner field={missingField} />}
      <ColumnMatches table={table} mapping={mapping} onChange={setMapping} />
    </Screen>
  );
}
