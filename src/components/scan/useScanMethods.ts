import { useNavigation } from '@react-navigation/native';

import type { SheetAction } from '@/components/ui/ActionSheet';
import { useScanFilePicker } from '@/hooks/useScanFilePicker';

/** Returns the ways to add a scan to the draft, or to replace its scan. */
export function useScanMethods(): SheetAction[] {
  const navigation = useNavigation();
  const { pickFile } = useScanFilePicker();

  async function importFile(): Promise<void> {
    if (await pickFile()) navigation.navigate('ScanImport');
  }

  return [
    {
      title: 'Import a scan file',
      subtitle: 'PLY, LAS, XYZ, TXT, CSV or ASC',
      icon: 'file-import-outline',
      onPress: importFile,
    },
  ];
}
