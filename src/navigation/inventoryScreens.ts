import { ExportProgressScreen } from '@/screens/export/ExportProgressScreen';
import { ExportScreen } from '@/screens/export/ExportScreen';
import { MapScreen } from '@/screens/trees/MapScreen';
import { TreeFormScreen } from '@/screens/trees/TreeFormScreen';
import { TreeImportScreen } from '@/screens/trees/TreeImportScreen';
import { TreeListScreen } from '@/screens/trees/TreeListScreen';

export const inventoryTabs = { Trees: TreeListScreen, Map: MapScreen, Export: ExportScreen };

export const inventoryScreens = {
  TreeForm: TreeFormScreen,
  TreeImport: TreeImportScreen,
  ExportProgress: ExportProgressScreen,
};
