import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { findOpenDraft } from '@/domain/assessment/assessmentHistory';
import { createAssessment } from '@/domain/assessment/createAssessment';
import type { Assessment, Tree } from '@/domain/records';
import { createId } from '@/services/ids';

import { useDefaultWoodStrength } from './useDefaultWoodStrength';
import { useFeedback } from './useFeedback';
import { useProfile } from './useProfile';
import { useSession } from './useSession';

/** Opens the wizard on the given draft, else on the tree's open draft, else on a new one. */
export function useStartAssessment(tree: Tree): UseMutationResult<void, Error, Assessment | void> {
  const navigation = useNavigation();
  const { store, draft } = useSession();
  const { showToast } = useFeedback();
  const profile = useProfile();
  const { woodStrengthMPa, woodStrengthBasis } = useDefaultWoodStrength(tree);

  async function findOrCreateDraft(): Promise<Assessment> {
    const assessments = await store.readTreeAssessments(tree.id);
    const seed = {
      id: createId(),
      treeId: tree.id,
      ownerId: profile.id,
      createdAt: new Date().toISOString(),
      windSpeed: profile.defaultWindSpeed,
      woodStrengthMPa,
      woodStrengthBasis,
    };
    return findOpenDraft(assessments) ?? createAssessment(seed, assessments);
  }

  return useMutation({
    mutationFn: async (assessment) => draft.open(assessment ?? (await findOrCreateDraft())),
    onSuccess: () => navigation.navigate('AssessmentWizard'),
    onError: () =>
      showToast('The draft could not be saved. Free some storage and try again.', 'error'),
  });
}
