import { getWizardProgress, type WizardProgress } from '@/domain/assessment/wizardProgress';

import { useCaptureProgress } from './useCaptureProgress';
import { useDraft } from './useDraft';
import { useScan } from './useScan';
import { useUnits } from './useUnits';

export function useWizardProgress(): WizardProgress {
  const { assessment } = useDraft();
  const { data: scan } = useScan(assessment.scanIds.at(-1));
  const units = useUnits();
  const captureProgress = useCaptureProgress();
  const progress = getWizardProgress(assessment, scan, units);
  if (!captureProgress) return progress;
  return { ...progress, steps: { ...progress.steps, GeometryScan: captureProgress } };
}
