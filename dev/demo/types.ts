import type { Point } from '@/domain/geometry/types';
import type { Assessment, Exposure, Health, Scan, Tree } from '@/domain/records';
import type { CrownDimensions } from '@dev/generators/generateTree';
import type { TrunkShape } from '@dev/generators/trunkShape';

/** What the arborist did and found on one visit. It states no result: the app computes those. */
export interface VisitSpec {
  monthsAgo: number;
  /** `extent` is the decay's radius as a fraction of the stem's, at its widest. */
  decay?: { method: 'tomogram' | 'drill'; extent: number };
  hasScan?: boolean;
  health?: Partial<Health>;
  /** A draft is a re-evaluation in which only the height has been measured again. */
  isDraft?: boolean;
}

export interface TreeSpec {
  tag: string;
  /** A name in the taxa table. */
  speciesName: string;
  /** Today's size. Earlier visits find the tree smaller. */
  size: [heightM: number, crownBaseM: number, crownWidthM: number, dbhCm: number];
  /** Oldest first. */
  visits: VisitSpec[];
  notes?: string;
}

/** Trees stand within `spreadM` of a line. Its ends are in metres east and north of town centre. */
export interface SiteSpec {
  name: string;
  exposure: Exposure;
  startM: Point;
  endM: Point;
  spreadM: number;
  trees: TreeSpec[];
}

/** The tree as it stands on one visit. */
export interface TreeState extends CrownDimensions {
  dbhCm: number;
  trunk: TrunkShape;
  visitedAt: string;
}

export interface DemoRecords {
  trees: Tree[];
  /** Each tree's assessments are in order of sequence. */
  assessments: Assessment[];
  scans: Scan[];
  /** The content of each file, by its upload route. */
  files: Map<string, Uint8Array | string>;
}
