import { min } from 'd3-array';

import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import { formatMonth } from '@/domain/dates';
import { FIELD_NAMES } from '@/domain/measurements/fields';
import { formatCount } from '@/domain/numbers';
import type { Assessment, Scan } from '@/domain/records';
import { formatSafetyFactor } from '@/domain/treeStatus';
import type { UnitFormatter } from '@/domain/units';

import { describeInputProblem } from './describeInputProblem';
import { formatWindSpeed } from './describeInputs';
import { findPendingDecaySections } from './finaliseAssessment';
import { findInputProblems } from './findInputProblems';
import type { InputProblem } from './inputProblem';

/** The steps in their suggested order. Each is also the name of its route. */
export const WIZARD_STEPS = [
  'GeometryScan',
  'Measurements',
  'CrossSections',
  'Tomography',
  'SiteAndWind',
  'Result',
] as const;

export type WizardStep = (typeof WIZARD_STEPS)[number];

export interface StepProgress {
  state: 'optional' | 'inProgress' | 'needed' | 'invalid' | 'carriedOver' | 'notComputed' | 'done';
  summary: string;
}

export interface WizardProgress {
  steps: Record<WizardStep, StepProgress>;
  problems: InputProblem[];
  /** The first step that needs the user, or Result. */
  nextStep: WizardStep;
}

const MAX_LISTED_HEIGHT_COUNT = 3;

const SCAN_METHOD_LABELS: Record<Scan['method'], string> = {
  lidar: 'LiDAR',
  photo: 'Photos',
  import: 'File',
};

function getScanProgress(assessment: Assessment, scan: Scan | null): StepProgress {
  if (!scan) return { state: 'optional', summary: 'LiDAR, photos or a file' };
  if (scan.assessmentId !== assessment.id) {
    return { state: 'carriedOver', summary: `Scan from ${formatMonth(scan.capturedAt)}` };
  }
  const method = SCAN_METHOD_LABELS[scan.method];
  return { state: 'done', summary: `${formatCount(scan.pointCount, 'point')} · ${method}` };
}

/** Returns the carried-over state dated by the oldest of `timestamps`, or null if there is none. */
function getCarriedOverProgress(noun: string, timestamps: (string | null)[]): StepProgress | null {
  const oldestTimestamp = min(timestamps, (timestamp) => timestamp);
  if (!oldestTimestamp) return null;
  return { state: 'carriedOver', summary: `${noun} from ${formatMonth(oldestTimestamp)}` };
}

function getMeasurementsProgress(assessment: Assessment): StepProgress {
  if (assessment.measurements.some(({ isPending }) => isPending)) {
    return { state: 'invalid', summary: 'A value needs your choice' };
  }
  const carriedOverTimestamps = assessment.measurements
    .filter(({ isSelected, isCarriedOver }) => isSelected && isCarriedOver)
    .map(({ measuredAt }) => measuredAt);
  const measuredCount = FIELD_NAMES.filter((fieldName) => assessment[fieldName] !== null).length;
  const summary = `${measuredCount} of ${FIELD_NAMES.length} measured`;
  return getCarriedOverProgress('Values', carriedOverTimestamps) ?? { state: 'done', summary };
}

function getSectionsProgress({ crossSections }: Assessment, units: UnitFormatter): StepProgress {
  const carriedOverTimestamps = crossSections
    .filter(({ isOutlineCarriedOver }) => isOutlineCarriedOver)
    .map(({ outlineMeasuredAt }) => outlineMeasuredAt);
  const heights = crossSections.map(({ heightM }) => formatSectionHeight(heightM, units));
  const summary =
    heights.length > MAX_LISTED_HEIGHT_COUNT
      ? formatCount(heights.length, 'section')
      : heights.join(', ');
  return getCarriedOverProgress('Outlines', carriedOverTimestamps) ?? { state: 'done', summary };
}

function getTomographyProgress(assessment: Assessment): StepProgress {
  if (findPendingDecaySections(assessment).length > 0) {
    return { state: 'invalid', summary: 'Choose the decay area' };
  }
  const sections = assessment.crossSections.filter(({ decayMeasuredAt }) => decayMeasuredAt);
  if (sections.length === 0) return { state: 'optional', summary: 'Assumed solid' };

  const carriedOverTimestamps = sections
    .filter(({ isDecayCarriedOver }) => isDecayCarriedOver)
    .map(({ decayMeasuredAt }) => decayMeasuredAt);
  const summary = `${formatCount(sections.length, 'section')} examined`;
  return getCarriedOverProgress('Decay', carriedOverTimestamps) ?? { state: 'done', summary };
}

function getSiteProgress(assessment: Assessment, units: UnitFormatter): StepProgress {
  const windSpeed = formatWindSpeed(assessment.windSpeed, units);
  const strength = units.formatQuantity('strength', assessment.woodStrengthMPa);
  return { state: 'done', summary: `${windSpeed} · ${strength}` };
}

function getResultProgress({ safetyFactor }: Assessment, problemCount: number): StepProgress {
  if (safetyFactor !== null) {
    return { state: 'done', summary: `Safety factor ${formatSafetyFactor(safetyFactor)}` };
  }
  const summary = problemCount ? `Needs ${formatCount(problemCount, 'input')}` : 'Ready to compute';
  return { state: 'notComputed', summary };
}

function findNextStep(steps: WizardProgress['steps']): WizardStep {
  const blockedStep = WIZARD_STEPS.find((step) =>
    ['needed', 'invalid'].includes(steps[step].state),
  );
  if (blockedStep) return blockedStep;
  const isUnmeasured = steps.Measurements.state === 'carriedOver' && steps.Result.state !== 'done';
  return isUnmeasured ? 'Measurements' : 'Result';
}

export function getWizardProgress(
  assessment: Assessment,
  scan: Scan | null,
  units: UnitFormatter,
): WizardProgress {
  const problems = findInputProblems(assessment);
  const steps: WizardProgress['steps'] = {
    GeometryScan: getScanProgress(assessment, scan),
    Measurements: getMeasurementsProgress(assessment),
    CrossSections: getSectionsProgress(assessment, units),
    Tomography: getTomographyProgress(assessment),
    SiteAndWind: getSiteProgress(assessment, units),
    Result: getResultProgress(assessment, problems.length),
  };

  for (const step of WIZARD_STEPS) {
    const problem = problems.find((candidate) => candidate.step === step);
    if (!problem) continue;
    const state = problem.code === 'missing' ? 'needed' : 'invalid';
    steps[step] = { state, summary: describeInputProblem(problem, units) };
  }

  return { steps, problems, nextStep: findNextStep(steps) };
}
