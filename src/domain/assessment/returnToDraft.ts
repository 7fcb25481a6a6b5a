import type { Assessment } from '@/domain/records';

/** Returns `assessment` as a draft, without any figure computed from its earlier inputs. */
export function returnToDraft(assessment: Assessment): Assessment {
  return {
    ...assessment,
    state: 'draft',
    safetyFactor: null,
    governingSectionId: null,
    warnings: [],
    result: null,
    crownReduction: null,
    crossSections: assessment.crossSections.map((section) => ({
      ...section,
      areaM2: null,
      sectionModulusM3: null,
      safetyFactor: null,
    })),
  };
}
