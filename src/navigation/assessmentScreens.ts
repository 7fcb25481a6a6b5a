import { AssessmentWizardScreen } from '@/screens/assessment/AssessmentWizardScreen';
import { CalculationScreen } from '@/screens/assessment/CalculationScreen';
import { CaptureReviewScreen } from '@/screens/assessment/CaptureReviewScreen';
import { CrossSectionsScreen } from '@/screens/assessment/CrossSectionsScreen';
import { CrownReductionScreen } from '@/screens/assessment/CrownReductionScreen';
import { DecayEditorScreen } from '@/screens/assessment/DecayEditorScreen';
import { GeometryScanScreen } from '@/screens/assessment/GeometryScanScreen';
import { GuidedMeasurementScreen } from '@/screens/assessment/GuidedMeasurementScreen';
import { HealthScreen } from '@/screens/assessment/HealthScreen';
import { LidarCaptureScreen } from '@/screens/assessment/LidarCaptureScreen';
import { MeasurementsScreen } from '@/screens/assessment/MeasurementsScreen';
import { PhotoCaptureScreen } from '@/screens/assessment/PhotoCaptureScreen';
import { PhotoScaleScreen } from '@/screens/assessment/PhotoScaleScreen';
import { ResultScreen } from '@/screens/assessment/ResultScreen';
import { ScanImportScreen } from '@/screens/assessment/ScanImportScreen';
import { SectionDetailScreen } from '@/screens/assessment/SectionDetailScreen';
import { SiteAndWindScreen } from '@/screens/assessment/SiteAndWindScreen';
import { TomogramAlignmentScreen } from '@/screens/assessment/TomogramAlignmentScreen';
import { TomographyScreen } from '@/screens/assessment/TomographyScreen';
import { ViewerScreen } from '@/screens/assessment/ViewerScreen';
import { WallThicknessScreen } from '@/screens/assessment/WallThicknessScreen';

/** A drag that starts near the left edge of a canvas must not become the iOS back swipe. */
const EDITOR_OPTIONS = { gestureEnabled: false };

/** The wizard, then each of its steps with the screens that the step opens. */
export const assessmentScreens = {
  AssessmentWizard: AssessmentWizardScreen,
  Health: HealthScreen,
  Viewer: ViewerScreen,

  GeometryScan: GeometryScanScreen,
  ScanImport: ScanImportScreen,
  LidarCapture: LidarCaptureScreen,
  PhotoCapture: PhotoCaptureScreen,
  PhotoScale: PhotoScaleScreen,
  CaptureReview: CaptureReviewScreen,

  Measurements: MeasurementsScreen,
  GuidedMeasurement: GuidedMeasurementScreen,

  CrossSections: { screen: CrossSectionsScreen, options: EDITOR_OPTIONS },

  Tomography: TomographyScreen,
  DecayEditor: { screen: DecayEditorScreen, options: EDITOR_OPTIONS },
  TomogramAlignment: { screen: TomogramAlignmentScreen, options: EDITOR_OPTIONS },
  WallThickness: WallThicknessScreen,

  SiteAndWind: SiteAndWindScreen,

  Result: ResultScreen,
  SectionDetail: SectionDetailScreen,
  Calculation: CalculationScreen,
  CrownReduction: CrownReductionScreen,
};
