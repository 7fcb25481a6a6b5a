import { CrossSectionsScreen } from '@/screens/assessment/CrossSectionsScreen';
import { DecayEditorScreen } from '@/screens/assessment/DecayEditorScreen';
import { TomogramAlignmentScreen } from '@/screens/assessment/TomogramAlignmentScreen';
import { TomographyScreen } from '@/screens/assessment/TomographyScreen';
import { WallThicknessScreen } from '@/screens/assessment/WallThicknessScreen';

/** A drag that starts near the left edge of a canvas must not become the iOS back swipe. */
const EDITOR_OPTIONS = { gestureEnabled: false };

export const sectionScreens = {
  CrossSections: { screen: CrossSectionsScreen, options: EDITOR_OPTIONS },
  Tomography: TomographyScreen,
  DecayEditor: { screen: DecayEditorScreen, options: EDITOR_OPTIONS },
  TomogramAlignment: { screen: TomogramAlignmentScreen, options: EDITOR_OPTIONS },
  WallThickness: WallThicknessScreen,
};
