import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { RecommendationActions } from '@/components/crownReduction/RecommendationActions';
import { ReductionAdviceBanner } from '@/components/crownReduction/ReductionAdviceBanner';
import { ReductionDiagram } from '@/components/crownReduction/ReductionDiagram';
import { ReductionSlider } from '@/components/crownReduction/ReductionSlider';
import { useGuideAction } from '@/components/guides/useGuideAction';
import { FactorComparisonCard } from '@/components/result/FactorComparisonCard';
import { ResultHeader } from '@/components/result/ResultHeader';
import { ResultLoader } from '@/components/result/ResultLoader';
import type { ResultProps } from '@/components/result/resultProps';
import { Screen } from '@/components/ui/Screen';
import { StatCard } from '@/components/ui/StatCard';
import { formatCriticalWind } from '@/domain/assessment/describeInputs';
import { formatPercent } from '@/domain/numbers';
import {
  computeReductionEffect,
  findReductionAdvice,
  listReductionPercents,
  reduceCrown,
} from '@/domain/statics/crownReduction';
import type { AssessmentRef } from '@/hooks/useAssessment';
import { useUnits } from '@/hooks/useUnits';

const TITLE = 'Crown reduction';

/** Keeps the drawing, the slider and the factor in view together on a small phone. */
const DIAGRAM_HEIGHT_FRACTION = 0.29;

export function CrownReductionScreen({ route }: StaticScreenProps<AssessmentRef>): ReactElement {
  return (
    <ResultLoader title={TITLE} assessmentRef={route.params}>
      {(props) => <CrownReduction {...props} />}
    </ResultLoader>
  );
}

function convertToPercent(reduction: { fraction: number } | null): number | null {
  return reduction && Math.round(reduction.fraction * 100);
}

function CrownReduction({ tree, assessment }: ResultProps): ReactElement {
  const units = useUnits();
  const guideAction = useGuideAction('reduction');
  const window = useWindowDimensions();
  const advice = findReductionAdvice(assessment);
  const suggestedReduction = advice.kind === 'sufficient' ? advice.reduction : null;
  const [percent, setPercent] = useState(
    convertToPercent(assessment.crownReduction ?? suggestedReduction) ?? 0,
  );
  const effect = computeReductionEffect(assessment, percent / 100);
  return (
    <Screen
      header={
        <ResultHeader title={TITLE} tree={tree} assessment={assessment} action={guideAction} />
      }
      footer={
        assessment.state !== 'final' && <RecommendationActions reduction={effect.reduction} />
      }
    >
      <ReductionDiagram
        measuredCrown={reduceCrown(assessment, 0)}
        effect={effect}
        height={Math.round(window.height * DIAGRAM_HEIGHT_FRACTION)}
      />
      <ReductionSlider
        percent={percent}
        maxPercent={Math.max(...listReductionPercents(assessment))}
        sufficientPercent={convertToPercent(advice.reduction)}
        onChange={setPercent}
      />
      <FactorComparisonCard
        before={{ label: 'Now', safetyFactor: assessment.safetyFactor }}
        after={{ label: 'After pruning', safetyFactor: effect.reduction.safetyFactor }}
      />
      <ReductionAdviceBanner advice={advice} fraction={effect.reduction.fraction} />
      <StatCard
        stats={[
          { label: 'Crown area', value: formatPercent(effect.crownAreaChange) },
          { label: 'Moment', value: formatPercent(effect.bendingMomentChange) },
          {
            label: 'Critical wind',
            value: formatCriticalWind(effect.criticalWindSpeed, units),
          },
        ]}
      />
    </Screen>
  );
}
