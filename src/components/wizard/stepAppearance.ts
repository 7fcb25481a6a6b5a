import type { GuideId } from '@/components/guides/guides';
import type { IconName } from '@/components/ui/Icon';
import { colors, tones } from '@/constants/theme';
import type { StepProgress, WizardStep } from '@/domain/assessment/wizardProgress';

interface StepAppearance {
  title: string;
  tabLabel: string;
  icon: IconName;
  guideId: GuideId;
}

export const STEP_APPEARANCES: Record<WizardStep, StepAppearance> = {
  GeometryScan: { title: 'Geometry scan', tabLabel: 'Scan', icon: 'cube-scan', guideId: 'scan' },
  Measurements: { title: 'Measurements', tabLabel: 'Measure', icon: 'ruler', guideId: 'height' },
  CrossSections: {
    title: 'Cross-sections',
    tabLabel: 'Sections',
    icon: 'vector-polygon',
    guideId: 'sections',
  },
  Tomography: { title: 'Tomography', tabLabel: 'Decay', icon: 'waveform', guideId: 'tomography' },
  SiteAndWind: { title: 'Site and wind', tabLabel: 'Wind', icon: 'weather-windy', guideId: 'wind' },
  Result: { title: 'Result', tabLabel: 'Result', icon: 'gauge', guideId: 'method' },
};

/** Returns the colour of a step's bar on the header. */
export function getStepBarColor({ state }: StepProgress): string {
  if (state === 'done') return colors.accent;
  return state === 'carriedOver' ? tones.monitor.fill : colors.highlightOnDark;
}
