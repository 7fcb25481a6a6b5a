import { removeSection, upsertSection } from '@/domain/crossSection/sectionList';
import type { CrossSection } from '@/domain/records';

import { useDraft } from './useDraft';

interface DraftSections {
  sections: CrossSection[];
  editSections: (edit: (sections: CrossSection[]) => CrossSection[]) => void;
  saveSection: (section: CrossSection) => void;
  deleteSection: (sectionId: string) => void;
}

export function useDraftSections(): DraftSections {
  const { assessment, editInputs } = useDraft();
  const editSections: DraftSections['editSections'] = (edit) =>
    editInputs((draft) => ({ ...draft, crossSections: edit(draft.crossSections) }));
  return {
    sections: assessment.crossSections,
    editSections,
    saveSection: (section) => editSections((sections) => upsertSection(sections, section)),
    deleteSection: (sectionId) => editSections((sections) => removeSection(sections, sectionId)),
  };
}
