import { GuidedMeasurementScreen } from '@/screens/assessment/GuidedMeasurementScreen';
import { MeasurementsScreen } from '@/screens/assessment/MeasurementsScreen';
import { FieldGuideScreen } from '@/screens/guides/FieldGuideScreen';
import { FieldGuidesScreen } from '@/screens/guides/FieldGuidesScreen';
import { ClinometerCalibrationScreen } from '@/screens/instruments/ClinometerCalibrationScreen';
import { InstrumentsScreen } from '@/screens/instruments/InstrumentsScreen';

export const measurementScreens = {
  Measurements: MeasurementsScreen,
  GuidedMeasurement: GuidedMeasurementScreen,
  Instruments: InstrumentsScreen,
  ClinometerCalibration: ClinometerCalibrationScreen,
  FieldGuides: FieldGuidesScreen,
  FieldGuide: FieldGuideScreen,
};
