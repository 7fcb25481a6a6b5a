import dayjs from 'dayjs';

import { applyComputedResult } from '@/domain/assessment/applyComputedResult';
import { finaliseAssessment } from '@/domain/assessment/finaliseAssessment';
import { hasResult } from '@/domain/assessment/hasResult';
import { recordMeasurement } from '@/domain/measurements/recordMeasurement';
import type { Assessment, TreeStatus } from '@/domain/records';
import { findReductionAdvice } from '@/domain/statics/crownReduction';
import { getTreeStatus } from '@/domain/treeStatus';
import { createMatureTrunk } from '@dev/generators/generateTree';

import { measureAllFields, measureByLaser } from './demoMeasurements';
import { addDecay, drawSections, scanTree } from './demoSections';
import type { DemoRecords, TreeSpec, TreeState, VisitSpec } from './types';

export const ASSESSOR_NAME = 'Robin Ashby';
const DAYS_PER_MONTH = 30.44;
const GROWTH_PER_YEAR = { heightM: 0.2, crownWidthM: 0.25, dbhCm: 0.4 };
const CROWN_WIDTH_RATIO = 0.88;
const INSPECTION_INTERVAL_MONTHS: Record<TreeStatus, number> = {
  critical: 3,
  monitor: 12,
  stable: 36,
  unassessed: 0,
};

export function getTreeSeed({ tag }: TreeSpec): number {
  return Number(tag.replace(/\D/g, ''));
}

/** Returns mid-morning on the day `monthsAgo` before today. */
export function getPastTimestamp(monthsAgo: number): string {
  return dayjs()
    .subtract(Math.ceil(monthsAgo * DAYS_PER_MONTH), 'day')
    .hour(10)
    .startOf('hour')
    .toISOString();
}

export function getTreeState(spec: TreeSpec, monthsAgo: number): TreeState {
  const [heightM, crownBaseM, crownWidthM, currentDbhCm] = spec.size;
  const yearsAgo = monthsAgo / 12;
  const dbhCm = currentDbhCm - GROWTH_PER_YEAR.dbhCm * yearsAgo;
  const crownWidthXM = crownWidthM - GROWTH_PER_YEAR.crownWidthM * yearsAgo;
  const seed = getTreeSeed(spec);
  // The trees worth scanning are those with large buttresses.
  const buttressFlare = spec.visits.some(({ hasScan }) => hasScan) ? 0.9 : 0.3;
  return {
    heightM: heightM - GROWTH_PER_YEAR.heightM * yearsAgo,
    crownBaseM,
    crownWidthXM,
    crownWidthYM: crownWidthXM * CROWN_WIDTH_RATIO,
    dbhCm,
    trunk: createMatureTrunk(dbhCm, { seed, lobeCount: 5 + (seed % 2), buttressFlare }),
    visitedAt: getPastTimestamp(monthsAgo),
  };
}

function finaliseVisit(draft: Assessment, visit: VisitSpec, finalisedAt: string): Assessment {
  const computed = applyComputedResult(draft);
  const isUrgent = visit.health?.priority === 'urgent';
  const intervalMonths =
    INSPECTION_INTERVAL_MONTHS[isUrgent ? 'critical' : getTreeStatus(computed.safetyFactor)];
  const reviewed: Assessment = {
    ...computed,
    health: {
      ...computed.health,
      vitality: 'good',
      carriedOverFrom: null,
      nextInspectionOn: dayjs(finalisedAt).add(intervalMonths, 'month').format('YYYY-MM-DD'),
      ...visit.health,
    },
  };
  const advice = hasResult(reviewed) ? findReductionAdvice(reviewed) : null;
  const crownReduction = advice?.kind === 'sufficient' ? advice.reduction : null;
  return finaliseAssessment(
    { ...reviewed, crownReduction },
    { assessorName: ASSESSOR_NAME, finalisedAt },
  );
}

/** Takes `draft` through the wizard's steps. Its scan and files are added to `records`. */
export function performVisit(
  records: DemoRecords,
  draft: Assessment,
  visit: VisitSpec,
  state: TreeState,
): Assessment {
  if (visit.isDraft) return recordMeasurement(draft, measureByLaser(state, 'heightM'));
  const outlined = visit.hasScan ? scanTree(records, draft, state) : drawSections(draft, state);
  const measured = measureAllFields(state).reduce(recordMeasurement, outlined);
  const crossSections = measured.crossSections.map((section) =>
    addDecay(records, section, visit.decay),
  );
  return finaliseVisit({ ...measured, crossSections }, visit, state.visitedAt);
}
