import type { IconName } from '@/components/ui/Icon';
import type { WizardStep } from '@/domain/assessment/wizardProgress';
import type { SaveState } from '@/services/session/draftStore';

interface StepAppearance {
  title: string;
  tabLabel: string;
  icon: IconName;
}

export const STEP_APPEARANCES: Record<WizardStep, StepAppearance> = {
  GeometryScan: { title: 'Geometry scan', tabLabel: 'Scan', icon: 'cube-scan' },
  Measurements: { title: 'Measurements', tabLabel: 'Measure', icon: 'ruler' },
  CrossSections: { title: 'Cross-sections', tabLabel: 'Sections', icon: 'vector-polygon' },
  Tomography: { title: 'Tomography', tabLabel: 'Decay', icon: 'waveform' },
  SiteAndWind: { title: 'Site and wind', tabLabel: 'Wind', icon: 'weather-windy' },
  Result: { title: 'Result', tabLabel: 'Result', icon: 'gauge' },
};

export const SAVE_STATE_LABELS: Record<SaveState, string> = {
  saved: 'Draft saved',
  saving: 'Saving…',
  failed: 'Not saved',
};
