import { SyncScreen } from '@/screens/settings/SyncScreen';

export const syncScreens = { Sync: SyncScreen };
