import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { STEP_APPEARANCES } from '@/components/wizard/stepAppearance';
import { describeInputProblem } from '@/domain/assessment/describeInputProblem';
import type { InputProblem } from '@/domain/assessment/inputProblem';
import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import type { UnitFormatter } from '@/domain/units';
import { useUnits } from '@/hooks/useUnits';

function describeLocation(problem: InputProblem, units: UnitFormatter): string {
  const { title } = STEP_APPEARANCES[problem.step];
  if (problem.sectionId === undefined) return title;
  return `${title} · ${formatSectionHeight(problem.sectionHeightM, units)}`;
}

/** Lists `problems`, each as a link to the wizard step that fixes it. */
export function InputProblemsCard({ problems }: { problems: InputProblem[] }): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();

  function openStep({ step, sectionId }: InputProblem): void {
    navigation.dispatch(StackActions.replace(step, sectionId ? { sectionId } : undefined));
  }

  return (
    <ListCard>
      {problems.map((problem) => (
        <ListRow
          key={`${problem.field} ${problem.sectionId}`}
          icon={STEP_APPEARANCES[problem.step].icon}
          tone={problem.code === 'missing' ? 'monitor' : 'critical'}
          title={describeInputProblem(problem, units)}
          subtitle={describeLocation(problem, units)}
          onPress={() => openStep(problem)}
        />
      ))}
    </ListCard>
  );
}
