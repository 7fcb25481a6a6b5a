import { getWizardProgress, type WizardProgress } from '@/domain/assessment/wizardProgress';

import { useDraft } from './useDraft';
import { useScan } from './useScan';
import { useUnits } from './useUnits';

export function useWizardProgress(): WizardProgress {
  const { assessment } = useDraft();
  const { data: scan } = useScan(assessment.scanIds.at(-1));
  const units = useUnits();
  return getWizardProgress(assessment, scan, units);
}
