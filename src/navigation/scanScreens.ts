import { GeometryScanScreen } from '@/screens/assessment/GeometryScanScreen';
import { ScanImportScreen } from '@/screens/assessment/ScanImportScreen';

export const scanScreens = {
  GeometryScan: GeometryScanScreen,
  ScanImport: ScanImportScreen,
};
