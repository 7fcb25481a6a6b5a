import { useNavigation } from '@react-navigation/native';

import type { Assessment } from '@/domain/records';

import type { AssessmentRef } from './useAssessment';

export type SectionRef = AssessmentRef & { sectionId: string };

/** Opens the screens behind a result. */
export interface ResultLinks {
  openSection: (sectionId: string) => void;
  openCalculation: (sectionId: string) => void;
  openCrownReduction: () => void;
  openViewer: () => void;
  openGuide: () => void;
  /** These two are set only in the wizard. */
  editInputs?: () => void;
  editHealth?: () => void;
}

export function useResultLinks({ treeId, id }: Assessment): ResultLinks {
  const navigation = useNavigation();
  const assessmentRef = { treeId, assessmentId: id };
  return {
    openSection: (sectionId) =>
      navigation.navigate('SectionDetail', { ...assessmentRef, sectionId }),
    openCalculation: (sectionId) =>
      navigation.navigate('Calculation', { ...assessmentRef, sectionId }),
    openCrownReduction: () => navigation.navigate('CrownReduction', assessmentRef),
    openViewer: () => navigation.navigate('Viewer', assessmentRef),
    openGuide: () => navigation.navigate('FieldGuide', { guideId: 'method' }),
  };
}
