import type { ReactElement } from 'react';

import { FieldFrame } from '@/components/forms/FieldFrame';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { formatDate } from '@/domain/dates';
import {
  DEFECT_LABELS,
  DEFECTS,
  describeDefects,
  findUnprioritisedDefects,
  PRIORITIES,
  PRIORITY_LABELS,
  VITALITIES,
  VITALITY_LABELS,
  type Defect,
} from '@/domain/health';
import type { Health } from '@/domain/records';
import { useHealth } from '@/hooks/useHealth';

const VITALITY_OPTIONS = VITALITIES.map((value) => ({ value, label: VITALITY_LABELS[value] }));
const PRIORITY_OPTIONS = PRIORITIES.map((value) => ({ value, label: PRIORITY_LABELS[value] }));

/** Vitality, defects and priority: the observations that a re-evaluation carries over. */
export function ConditionCard(): ReactElement {
  const { health, updateHealth } = useHealth();
  const unprioritisedDefects = findUnprioritisedDefects(health);

  function recordObservation(changes: Partial<Health>): void {
    updateHealth({ ...changes, carriedOverFrom: null });
  }

  function toggleDefect(defect: Defect): void {
    const defects = health.defects.includes(defect)
      ? health.defects.filter((other) => other !== defect)
      : [...health.defects, defect];
    recordObservation({ defects });
  }

  return (
    <Card>
      {health.carriedOverFrom !== null && (
        <Banner
          icon="history"
          message={`Carried over from ${formatDate(health.carriedOverFrom)}`}
          action={{ label: 'Confirm', onPress: () => recordObservation({}) }}
        />
      )}
      <FieldFrame label="Vitality">
        <SegmentedControl
          label="Vitality"
          options={VITALITY_OPTIONS}
          value={health.vitality}
          onChange={(vitality) => recordObservation({ vitality })}
        />
      </FieldFrame>
      <FieldFrame label="Observed defects">
        <ChipRow layout="wrap">
          {DEFECTS.map((defect) => (
            <Chip
              key={defect}
              role="checkbox"
              label={DEFECT_LABELS[defect]}
              isSelected={health.defects.includes(defect)}
              onPress={() => toggleDefect(defect)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      {unprioritisedDefects.length > 0 && (
        <Banner
          message="How pressing is this? Set a priority."
          detail={`Not covered by the safety factor: ${describeDefects(unprioritisedDefects).toLowerCase()}.`}
        />
      )}
      <FieldFrame label="Priority" hint="Urgent is shown beside the tree’s status.">
        <SegmentedControl
          label="Priority"
          options={PRIORITY_OPTIONS}
          value={health.priority}
          onChange={(priority) => recordObservation({ priority })}
        />
      </FieldFrame>
    </Card>
  );
}
