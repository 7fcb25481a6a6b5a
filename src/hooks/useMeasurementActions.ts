import {
  createStageMeasurement,
  type FinishedStage,
} from '@/domain/instruments/routines/stageResult';
import { createMeasurement } from '@/domain/measurements/createMeasurement';
import type { FieldName } from '@/domain/measurements/fields';
import * as edits from '@/domain/measurements/recordMeasurement';
import type { Measurement } from '@/domain/records';
import { createId } from '@/services/ids';
import type { AssessmentUpdate } from '@/services/session/draftStore';

import { useDraft } from './useDraft';

interface MeasurementActions {
  typeValue(fieldName: FieldName, value: number | null, method: 'direct' | 'girth'): void;
  selectMeasurement(measurement: Measurement): void;
  confirmMeasurements(measurements: Measurement[]): void;
  removeMeasurement(measurement: Measurement): void;
  submitStages(stages: FinishedStage[]): void;
}

function createIdentity(): Pick<Measurement, 'id' | 'measuredAt'> {
  return { id: createId(), measuredAt: new Date().toISOString() };
}

/** Edits the measurements of the open draft. */
export function useMeasurementActions(): MeasurementActions {
  const { editInputs } = useDraft();

  function editFields(edit: AssessmentUpdate): void {
    editInputs((assessment) => {
      const edited = edit(assessment);
      return edited.heightM === assessment.heightM ? edited : edits.recheckTypedDbh(edited);
    });
  }

  return {
    typeValue(fieldName, value, method) {
      editFields((assessment) => {
        if (value === null) return edits.clearField(assessment, fieldName);
        const details = { ...createIdentity(), value, source: 'manual' as const, method };
        return edits.overtypeField(assessment, fieldName, createMeasurement(fieldName, details));
      });
    },
    selectMeasurement(measurement) {
      editFields((assessment) => edits.recordMeasurement(assessment, measurement));
    },
    confirmMeasurements(measurements) {
      const confirmedAt = new Date().toISOString();
      editInputs((assessment) => edits.confirmMeasurements(assessment, measurements, confirmedAt));
    },
    removeMeasurement(measurement) {
      editInputs((assessment) => edits.removeMeasurement(assessment, measurement));
    },
    submitStages(stages) {
      const measurements = stages.map((stage) => createStageMeasurement(stage, createIdentity()));
      editFields((assessment) => measurements.reduce(edits.submitMeasurement, assessment));
    },
  };
}
