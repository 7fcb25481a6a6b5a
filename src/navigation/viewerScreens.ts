import { ViewerScreen } from '@/screens/assessment/ViewerScreen';

export const viewerScreens = { Viewer: ViewerScreen };
