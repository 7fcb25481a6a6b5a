import type { Assessment, CrossSection, Health, Measurement } from '@/domain/records';
import { DEFAULT_DRAG_COEFF } from '@/domain/statics/windLoad';

import { getAssessmentDate, listFinals } from './assessmentHistory';
import { returnToDraft } from './returnToDraft';

const EMPTY_HEALTH: Health = {
  vitality: null,
  defects: [],
  photos: [],
  notes: '',
  recommendedWork: '',
  nextInspectionOn: null,
  priority: 'none',
  carriedOverFrom: null,
};

/** The new draft's identity, the user's default wind speed and the species' wood strength. */
export type AssessmentSeed = Pick<
  Assessment,
  'id' | 'treeId' | 'ownerId' | 'createdAt' | 'windSpeed' | 'woodStrengthMPa' | 'woodStrengthBasis'
>;

function createEmptyDraft(seed: AssessmentSeed, sequence: number): Assessment {
  return {
    ...seed,
    sequence,
    state: 'draft',
    heightM: null,
    crownBaseM: null,
    crownWidthXM: null,
    crownWidthYM: null,
    dbhCm: null,
    exposure: 'open',
    dragCoeff: DEFAULT_DRAG_COEFF,
    measurements: [],
    crossSections: [],
    scanIds: [],
    health: EMPTY_HEALTH,
    safetyFactor: null,
    governingSectionId: null,
    warnings: [],
    result: null,
    crownReduction: null,
    assessorName: '',
    updatedAt: seed.createdAt,
    finalisedAt: null,
  };
}

function carryOverMeasurements(measurements: Measurement[]): Measurement[] {
  return measurements
    .filter(({ isSelected, kind }) => isSelected && kind !== 'distance')
    .map((measurement) => ({ ...measurement, isCarriedOver: true }));
}

function carryOverSection(section: CrossSection): CrossSection {
  return {
    ...section,
    isOutlineCarriedOver: true,
    isDecayCarriedOver: section.decayMeasuredAt !== null,
  };
}

/** Keeps defects and priority, so that a re-evaluation cannot clear "urgent" by omission. */
function carryOverHealth(previous: Assessment): Health {
  const { vitality, defects, priority, carriedOverFrom } = previous.health;
  if (vitality === null && defects.length === 0 && priority === 'none') return EMPTY_HEALTH;
  return {
    ...EMPTY_HEALTH,
    vitality,
    defects,
    priority,
    carriedOverFrom: carriedOverFrom ?? getAssessmentDate(previous),
  };
}

function prefillDraft(draft: Assessment, previous: Assessment): Assessment {
  // A default strength follows the tree's species, which may have been corrected since.
  const strengthSource = previous.woodStrengthBasis === 'override' ? previous : draft;
  return returnToDraft({
    ...draft,
    heightM: previous.heightM,
    crownBaseM: previous.crownBaseM,
    crownWidthXM: previous.crownWidthXM,
    crownWidthYM: previous.crownWidthYM,
    dbhCm: previous.dbhCm,
    windSpeed: previous.windSpeed,
    exposure: previous.exposure,
    dragCoeff: previous.dragCoeff,
    woodStrengthMPa: strengthSource.woodStrengthMPa,
    woodStrengthBasis: strengthSource.woodStrengthBasis,
    measurements: carryOverMeasurements(previous.measurements),
    crossSections: previous.crossSections.map(carryOverSection),
    scanIds: previous.scanIds,
    health: carryOverHealth(previous),
  });
}

/** Returns the tree's next draft, prefilled from the latest final in `treeAssessments`. */
export function createAssessment(seed: AssessmentSeed, treeAssessments: Assessment[]): Assessment {
  const highestSequence = Math.max(0, ...treeAssessments.map(({ sequence }) => sequence));
  const draft = createEmptyDraft(seed, highestSequence + 1);
  const latestFinal = listFinals(treeAssessments).at(-1);
  return latestFinal ? prefillDraft(draft, latestFinal) : draft;
}
