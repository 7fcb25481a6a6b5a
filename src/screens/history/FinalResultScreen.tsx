import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { StrengthChangeBanner } from '@/components/history/StrengthChangeBanner';
import { ResultDetails } from '@/components/result/ResultDetails';
import { ResultFrame } from '@/components/result/ResultFrame';
import { ResultLoader } from '@/components/result/ResultLoader';
import type { ResultProps } from '@/components/result/resultProps';
import { SignatureBanner } from '@/components/result/SignatureBanner';
import type { AssessmentRef } from '@/hooks/useAssessment';
import { useResultLinks } from '@/hooks/useResultLinks';

const TITLE = 'Final result';

export function FinalResultScreen({ route }: StaticScreenProps<AssessmentRef>): ReactElement {
  return (
    <ResultLoader title={TITLE} assessmentRef={route.params}>
      {(props) => <FinalResult {...props} />}
    </ResultLoader>
  );
}

function FinalResult({ tree, assessment }: ResultProps): ReactElement {
  const links = useResultLinks(assessment);
  return (
    <ResultFrame title={TITLE} tree={tree} assessment={assessment}>
      <SignatureBanner assessment={assessment} />
      <StrengthChangeBanner tree={tree} assessment={assessment} />
      <ResultDetails assessment={assessment} links={links} />
    </ResultFrame>
  );
}
