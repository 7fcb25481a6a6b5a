import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SheetProvider } from '@/components/ui/SheetProvider';
import { ExportProgressScreen } from '@/screens/export/ExportProgressScreen';
import { ExportScreen } from '@/screens/export/ExportScreen';
import { FieldGuideScreen } from '@/screens/guides/FieldGuideScreen';
import { FieldGuidesScreen } from '@/screens/guides/FieldGuidesScreen';
import { CompareScreen } from '@/screens/history/CompareScreen';
import { FinalResultScreen } from '@/screens/history/FinalResultScreen';
import { ClinometerCalibrationScreen } from '@/screens/instruments/ClinometerCalibrationScreen';
import { InstrumentsScreen } from '@/screens/instruments/InstrumentsScreen';
import { ChangePasswordScreen } from '@/screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SyncScreen } from '@/screens/settings/SyncScreen';
import { MapScreen } from '@/screens/trees/MapScreen';
import { TreeDetailScreen } from '@/screens/trees/TreeDetailScreen';
import { TreeFormScreen } from '@/screens/trees/TreeFormScreen';
import { TreeImportScreen } from '@/screens/trees/TreeImportScreen';
import { TreeListScreen } from '@/screens/trees/TreeListScreen';

import { assessmentScreens } from './assessmentScreens';
import { STACK_SCREEN_OPTIONS } from './stackOptions';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Trees: TreeListScreen,
    Map: MapScreen,
    Export: ExportScreen,
    Settings: SettingsScreen,
  },
});

const MainStack = createNativeStackNavigator({
  layout: ({ children }) => <SheetProvider>{children}</SheetProvider>,
  screenOptions: STACK_SCREEN_OPTIONS,
  screens: {
    Tabs,
    TreeForm: TreeFormScreen,
    TreeImport: TreeImportScreen,
    TreeDetail: TreeDetailScreen,
    FinalResult: FinalResultScreen,
    Compare: CompareScreen,
    ExportProgress: ExportProgressScreen,

    ...assessmentScreens,

    Instruments: InstrumentsScreen,
    ClinometerCalibration: ClinometerCalibrationScreen,
    FieldGuides: FieldGuidesScreen,
    FieldGuide: FieldGuideScreen,
    Sync: SyncScreen,
    ChangePassword: ChangePasswordScreen,
    DeleteAccount: DeleteAccountScreen,
    Privacy: PrivacyScreen,
  },
});

export const MainNavigation = createStaticNavigation(MainStack);

type MainStackType = typeof MainStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation
  interface RootNavigator extends MainStackType {}
}
