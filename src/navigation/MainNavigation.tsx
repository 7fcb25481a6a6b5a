import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SheetProvider } from '@/components/ui/SheetProvider';
import { AssessmentWizardScreen } from '@/screens/assessment/AssessmentWizardScreen';
import { HealthScreen } from '@/screens/assessment/HealthScreen';
import { CompareScreen } from '@/screens/history/CompareScreen';
import { ChangePasswordScreen } from '@/screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TreeDetailScreen } from '@/screens/trees/TreeDetailScreen';

import { inventoryScreens, inventoryTabs } from './inventoryScreens';
import { measurementScreens } from './measurementScreens';
import { resultScreens } from './resultScreens';
import { scanScreens } from './scanScreens';
import { sectionScreens } from './sectionScreens';
import { STACK_SCREEN_OPTIONS } from './stackOptions';
import { syncScreens } from './syncScreens';
import { TabBar } from './TabBar';
import { viewerScreens } from './viewerScreens';

const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: { ...inventoryTabs, Settings: SettingsScreen },
});

const MainStack = createNativeStackNavigator({
  layout: ({ children }) => <SheetProvider>{children}</SheetProvider>,
  screenOptions: STACK_SCREEN_OPTIONS,
  screens: {
    Tabs,
    TreeDetail: TreeDetailScreen,
    AssessmentWizard: AssessmentWizardScreen,
    Health: HealthScreen,
    Compare: CompareScreen,
    ChangePassword: ChangePasswordScreen,
    DeleteAccount: DeleteAccountScreen,
    Privacy: PrivacyScreen,
    ...inventoryScreens,
    ...scanScreens,
    ...measurementScreens,
    ...sectionScreens,
    ...resultScreens,
    ...viewerScreens,
    ...syncScreens,
  },
});

export const MainNavigation = createStaticNavigation(MainStack);

type MainStackType = typeof MainStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation
  interface RootNavigator extends MainStackType {}
}
