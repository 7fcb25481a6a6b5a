import { CaptureReviewScreen } from '@/screens/assessment/CaptureReviewScreen';
import { GeometryScanScreen } from '@/screens/assessment/GeometryScanScreen';
import { LidarCaptureScreen } from '@/screens/assessment/LidarCaptureScreen';
import { PhotoCaptureScreen } from '@/screens/assessment/PhotoCaptureScreen';
import { PhotoScaleScreen } from '@/screens/assessment/PhotoScaleScreen';
import { ScanImportScreen } from '@/screens/assessment/ScanImportScreen';

export const scanScreens = {
  GeometryScan: GeometryScanScreen,
  ScanImport: ScanImportScreen,
  LidarCapture: LidarCaptureScreen,
  PhotoCapture: PhotoCaptureScreen,
  PhotoScale: PhotoScaleScreen,
  CaptureReview: CaptureReviewScreen,
};
