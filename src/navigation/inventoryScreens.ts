import { MapScreen } from '@/screens/trees/MapScreen';
import { TreeFormScreen } from '@/screens/trees/TreeFormScreen';
import { TreeImportScreen } from '@/screens/trees/TreeImportScreen';
import { TreeListScreen } from '@/screens/trees/TreeListScreen';

export const inventoryTabs = { Trees: TreeListScreen, Map: MapScreen };

export const inventoryScreens = { TreeForm: TreeFormScreen, TreeImport: TreeImportScreen };
