import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { InstrumentStatusRow } from '@/components/instruments/InstrumentStatusRow';
import { DistanceList } from '@/components/measurements/DistanceList';
import { FieldDetailsSheet } from '@/components/measurements/FieldDetailsSheet';
import { MeasurementRow } from '@/components/measurements/MeasurementRow';
import { SavedRoutineBanner } from '@/components/measurements/SavedRoutineBanner';
import { TreeDiagram } from '@/components/measurements/TreeDiagram';
import { Banner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { WizardStepScreen } from '@/components/wizard/WizardStepScreen';
import { describeInputProblem } from '@/domain/assessment/describeInputProblem';
import { findMeasurementProblems } from '@/domain/assessment/findInputProblems';
import { WHOLE_TREE_MEASURANDS } from '@/domain/instruments/routines/session';
import { FIELD_NAMES, type FieldName } from '@/domain/measurements/fields';
import { getMeasurements } from '@/domain/measurements/selectors';
import { formatCount } from '@/domain/numbers';
import { useDraft } from '@/hooks/useDraft';
import { useMeasurementActions } from '@/hooks/useMeasurementActions';
import { useOpenRoutine } from '@/hooks/useOpenRoutine';
import { useRangeFinder } from '@/hooks/useRangeFinder';
import { useSavedRoutines } from '@/hooks/useSavedRoutines';
import { useUnits } from '@/hooks/useUnits';

export function MeasurementsScreen(): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const { assessment } = useDraft();
  const { confirmMeasurements } = useMeasurementActions();
  const rangeFinder = useRangeFinder();
  const openRoutine = useOpenRoutine(assessment.id);
  const savedRoutines = useSavedRoutines(assessment.id);
  const [detailedField, setDetailedField] = useState<FieldName | null>(null);

  const problems = findMeasurementProblems(assessment).filter(({ code }) => code !== 'missing');
  const carriedOver = assessment.measurements.filter(
    ({ isSelected, isCarriedOver }) => isSelected && isCarriedOver,
  );
  // A question about a typed value appears under the user's finger, but these may be off screen.
  const receivedPendingCount = assessment.measurements.filter(
    ({ isPending, source }) => isPending && source !== 'manual',
  ).length;

  function getFieldError(fieldName: FieldName): string | undefined {
    const problem = problems.find(({ field }) => field === fieldName);
    return problem && describeInputProblem(problem, units);
  }

  return (
    <WizardStepScreen step="Measurements">
      {savedRoutines.map(({ id, session }) => (
        <SavedRoutineBanner key={id} session={session} />
      ))}
      {receivedPendingCount > 0 && (
        <Banner
          message={`${formatCount(receivedPendingCount, 'value needs', 'values need')} your choice below`}
        />
      )}
      <ListCard>
        <InstrumentStatusRow
          state={rangeFinder}
          action={{
            label: rangeFinder.instrument ? 'Change' : 'Connect',
            onPress: () => navigation.navigate('Instruments'),
          }}
        />
        <ListRow
          icon="target"
          title="Measure whole tree"
          subtitle="Height, crown base and widths"
          onPress={() => openRoutine(WHOLE_TREE_MEASURANDS)}
        />
      </ListCard>
      <TreeDiagram values={assessment} />
      {carriedOver.length > 0 && (
        <Banner
          icon="history"
          message={`${formatCount(carriedOver.length, 'value')} carried over`}
          detail="Measure again, or confirm if nothing has changed."
          action={{
            label: 'Confirm',
            accessibilityLabel: 'Confirm carried-over values',
            onPress: () => confirmMeasurements(carriedOver),
          }}
        />
      )}
      <ListCard>
        {FIELD_NAMES.map((fieldName) => (
          <MeasurementRow
            key={fieldName}
            assessment={assessment}
            fieldName={fieldName}
            error={getFieldError(fieldName)}
            onMeasure={() => openRoutine([fieldName])}
            onShowDetails={() => setDetailedField(fieldName)}
          />
        ))}
      </ListCard>
      <DistanceList
        distances={getMeasurements(assessment, 'distance')}
        onAdd={() => openRoutine(['distance'])}
      />
      {detailedField && (
        <FieldDetailsSheet
          assessment={assessment}
          fieldName={detailedField}
          onMeasure={() => {
            setDetailedField(null);
            openRoutine([detailedField]);
          }}
          onClose={() => setDetailedField(null)}
        />
      )}
    </WizardStepScreen>
  );
}
