import type { ReactElement } from 'react';

import { ScanImportFlow } from '@/components/scan/ScanImportFlow';
import { useScanFilePicker } from '@/hooks/useScanFilePicker';

export function ScanImportScreen(): ReactElement {
  const { pickedFile, pickFile } = useScanFilePicker();
  if (!pickedFile)
    throw new Error('ScanImportScreen requires a file picked with useScanFilePicker');
  return <ScanImportFlow key={pickedFile.id} file={pickedFile} onChooseFile={pickFile} />;
}
