import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { upsertSection } from '@/domain/crossSection/sectionList';
import type { Assessment, CrossSection } from '@/domain/records';
import { createId } from '@/services/ids';

import { useSession } from './useSession';

/** Opens `assessment` as the draft and saves a previewed section in it. Resolves with its id. */
export function useAddPreviewSection(
  assessment: Assessment,
): UseMutationResult<string, Error, CrossSection> {
  const { draft } = useSession();
  return useMutation({
    mutationFn: async (preview) => {
      const section = { ...preview, id: createId() };
      await draft.open(assessment);
      draft.editInputs((inputs) => ({
        ...inputs,
        crossSections: upsertSection(inputs.crossSections, section),
      }));
      await draft.flush();
      return section.id;
    },
  });
}
