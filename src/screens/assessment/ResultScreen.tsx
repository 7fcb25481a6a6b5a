import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ComputeStep } from '@/components/result/ComputeStep';
import { FinaliseActions } from '@/components/result/FinaliseActions';
import { OutdatedStrengthBanner } from '@/components/result/OutdatedStrengthBanner';
import { PendingDecayBanner } from '@/components/result/PendingDecayBanner';
import { ResultDetails } from '@/components/result/ResultDetails';
import { ResultFrame } from '@/components/result/ResultFrame';
import { DraftNotices } from '@/components/wizard/DraftNotices';
import { findPendingDecaySections } from '@/domain/assessment/finaliseAssessment';
import { hasResult } from '@/domain/assessment/hasResult';
import { useDraft } from '@/hooks/useDraft';
import { type ResultLinks, useResultLinks } from '@/hooks/useResultLinks';
import { useTree } from '@/hooks/useTree';

export function ResultScreen(): ReactElement {
  const navigation = useNavigation();
  const { assessment } = useDraft();
  const { data: tree } = useTree(assessment.treeId);
  const links: ResultLinks = {
    ...useResultLinks(assessment),
    editInputs: navigation.goBack,
    editHealth: () => navigation.navigate('Health'),
  };
  if (!tree || !hasResult(assessment)) return <ComputeStep />;
  return (
    <ResultFrame
      title="Result"
      tree={tree}
      assessment={assessment}
      footer={<FinaliseActions tree={tree} assessment={assessment} />}
    >
      <DraftNotices />
      <OutdatedStrengthBanner tree={tree} />
      {findPendingDecaySections(assessment).map((section) => (
        <PendingDecayBanner key={section.id} section={section} />
      ))}
      <ResultDetails assessment={assessment} links={links} />
    </ResultFrame>
  );
}
