import type { Health } from '@/domain/records';

import { useDraft } from './useDraft';

interface HealthEditor {
  health: Health;
  /** Health is not an input of the calculation, so a computed result stays. */
  updateHealth: (changes: Partial<Health>) => void;
}

export function useHealth(): HealthEditor {
  const { assessment, updateAssessment } = useDraft();
  return {
    health: assessment.health,
    updateHealth: (changes) =>
      updateAssessment((current) => ({ ...current, health: { ...current.health, ...changes } })),
  };
}
