import { randomUUID } from 'node:crypto';

import { createAssessment } from '@/domain/assessment/createAssessment';
import type { Coordinates } from '@/domain/inventory/coordinates';
import { createTree } from '@/domain/inventory/createTree';
import { listTaxaByName } from '@/domain/inventory/taxonIndex';
import { getDefaultWoodStrength } from '@/domain/inventory/woodStrength';
import { convertToRadians } from '@/domain/numbers';
import type { Assessment, Tree } from '@/domain/records';
import { createRandomSource } from '@/domain/viewer/randomSource';
import { getBundledTaxonIndex } from '@/services/taxa/taxonTable';

import { getPastTimestamp, getTreeSeed, getTreeState, performVisit } from './demoVisit';
import { ABBEY_PARK, FEATURED_TREE } from './sites/abbeyPark';
import { CHURCHYARD } from './sites/churchyard';
import { RIVERSIDE_WALK } from './sites/riversideWalk';
import { STATION_ROAD } from './sites/stationRoad';
import type { DemoRecords, SiteSpec, TreeSpec } from './types';

interface DemoOptions {
  /** Without scans, their outlines are drawn instead, which is quicker. */
  hasScans?: boolean;
}

const SITES = [ABBEY_PARK, CHURCHYARD, STATION_ROAD, RIVERSIDE_WALK];
const TOWN_CENTRE: Coordinates = { lat: 52.6447, lon: -1.1339 };
const METRES_PER_DEGREE = 111_195;
const WIND_SPEED = 25;

function getTreePosition({ trees, startM, endM, spreadM }: SiteSpec, spec: TreeSpec): Coordinates {
  const [lineEastM, lineNorthM] = [endM[0] - startM[0], endM[1] - startM[1]];
  const alongFraction = trees.indexOf(spec) / (trees.length - 1);
  const acrossM = createRandomSource(getTreeSeed(spec) ** 2).sampleUniform(-spreadM, spreadM);
  const acrossFraction = acrossM / Math.hypot(lineEastM, lineNorthM);
  const eastM = startM[0] + lineEastM * alongFraction - lineNorthM * acrossFraction;
  const northM = startM[1] + lineNorthM * alongFraction + lineEastM * acrossFraction;
  return {
    lat: TOWN_CENTRE.lat + northM / METRES_PER_DEGREE,
    lon: TOWN_CENTRE.lon + eastM / METRES_PER_DEGREE / Math.cos(convertToRadians(TOWN_CENTRE.lat)),
  };
}

function createDemoTree(ownerId: string, site: SiteSpec, spec: TreeSpec): Tree {
  const [taxon] = listTaxaByName(getBundledTaxonIndex(), spec.speciesName);
  if (!taxon) throw new Error(`speciesName must be in the taxa table, got "${spec.speciesName}"`);
  const createdAt = getPastTimestamp(spec.visits[0]?.monthsAgo ?? 1);
  const { tag, speciesName, notes = '' } = spec;
  const fields = { tag, speciesName, notes, taxonId: taxon.id, siteName: site.name };
  return createTree(
    { ...fields, ...getTreePosition(site, spec) },
    { id: randomUUID(), ownerId, createdAt },
  );
}

/** Returns the draft that "New assessment" would open for `tree`. */
function createNextDraft(records: DemoRecords, tree: Tree, createdAt: string): Assessment {
  const seed = {
    ...getDefaultWoodStrength(getBundledTaxonIndex(), tree),
    id: randomUUID(),
    treeId: tree.id,
    ownerId: tree.ownerId,
    windSpeed: WIND_SPEED,
    createdAt,
  };
  return createAssessment(
    seed,
    records.assessments.filter(({ treeId }) => treeId === tree.id),
  );
}

function buildRecords(
  ownerId: string,
  isIncluded: (spec: TreeSpec) => boolean,
  { hasScans = true }: DemoOptions,
): DemoRecords {
  const records: DemoRecords = { trees: [], assessments: [], scans: [], files: new Map() };

  function addTree(site: SiteSpec, spec: TreeSpec): void {
    const tree = createDemoTree(ownerId, site, spec);
    records.trees.push(tree);
    for (const visit of spec.visits) {
      const state = getTreeState(spec, visit.monthsAgo);
      const draft = { ...createNextDraft(records, tree, state.visitedAt), exposure: site.exposure };
      const hasScan = hasScans && visit.hasScan;
      records.assessments.push(performVisit(records, draft, { ...visit, hasScan }, state));
    }
  }

  for (const site of SITES) site.trees.filter(isIncluded).forEach((spec) => addTree(site, spec));
  return records;
}

/** Returns 40 trees on four sites, with every result computed by the app's domain code. */
export function buildDemoInventory(ownerId: string, options: DemoOptions = {}): DemoRecords {
  return buildRecords(ownerId, () => true, options);
}

/** Returns the lime T-014 alone: four final assessments, tomograms and a scan. */
export function buildFeaturedTree(ownerId: string, options: DemoOptions = {}): DemoRecords {
  return buildRecords(ownerId, (spec) => spec === FEATURED_TREE, options);
}
