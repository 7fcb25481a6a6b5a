import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScanImportFlow, type ImportFailure } from '@/components/scan/ScanImportFlow';
import { ScanError } from '@/domain/pointCloud/scanError';
import { describeScanError } from '@/domain/scan/describeScanError';
import { useSaveLazFile } from '@/hooks/useCaptureMutations';
import { useScanFilePicker } from '@/hooks/useScanFilePicker';

export function ScanImportScreen(): ReactElement {
  const navigation = useNavigation();
  const { pickedFile, pickFile } = useScanFilePicker();
  const saveLazFile = useSaveLazFile();
  if (!pickedFile)
    throw new Error('ScanImportScreen requires a file picked with useScanFilePicker');

  const { document, source } = pickedFile;
  const chooseAction = { label: 'Choose another file', onPress: pickFile };

  function describeFailure(error: Error): ImportFailure {
    const texts = describeScanError(error);
    if (error instanceof ScanError && error.code === 'compressedLas') {
      return {
        state: { ...texts, icon: 'cloud-upload-outline' },
        button: {
          label: 'Send it to the server',
          isLoading: saveLazFile.isPending,
          onPress: () => saveLazFile.mutate(document, { onSuccess: () => navigation.goBack() }),
        },
      };
    }
    return {
      state: { ...texts, icon: 'file-alert-outline', tone: 'critical' },
      button: chooseAction,
    };
  }

  return (
    <ScanImportFlow
      key={source.id}
      title="Import a scan"
      source={source}
      headerAction={{ ...chooseAction, icon: 'folder-open-outline' }}
      describeFailure={describeFailure}
    />
  );
}
