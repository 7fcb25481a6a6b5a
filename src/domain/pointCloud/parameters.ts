/** The one parameter set that serves every scan. docs/scans.md explains the steps. */

import { BREAST_HEIGHT_M } from '@/domain/statics/inputLimits';

export const SLICE = {
  /** Thin enough that root flare moves the bark by less than a scanner's noise. */
  minHalfThicknessM: 0.025,
  /** A sparse scan needs a thicker slice, but beyond this taper and sweep blur the ring. */
  maxHalfThicknessM: 0.12,
  /** A slice thickens until it holds about two points for each node of a ring. */
  targetPointCount: 160,
  /** More points than this no longer move the mean position of the bark. */
  maxPointCount: 3000,
};

export const BARK_NODES = {
  /** Bark furrows and scanner noise are finer than this, and carry no load. */
  minSpacingM: 0.02,
  /** The two faces of a plank buttress, about 10 cm apart, must stay separate. */
  maxSpacingM: 0.05,
  /** About 80 nodes on a round stem, whose polygon keeps 99.8% of the section modulus. */
  spacingPerRadius: 1 / 15,
  /** Bark is upright, so its points pile up in plan view. Leaves and stray returns do not. */
  minRelativeDensity: 0.15,
  /** Density is compared only this near, in spacings: a stem's far side can be much sparser. */
  densityRadiusSpacings: 3,
  /** Enough for 16 m of buttressed perimeter. It bounds the quadratic tour search. */
  maxCount: 300,
};

export const CLUTTER = {
  /** A twig makes the tour go out and back by at least one spacing each way. */
  minDetourSpacings: 1.5,
  /** A lone bark point in the middle of a 150° gap lengthens the chord by 26%. */
  minDetourFraction: 0.3,
};

export const OUTLINE = {
  /** Fewer nodes cannot tell a ring from a clump. At 2 cm spacing this is a 6 cm stem. */
  minNodeCount: 9,
  /** Neighbouring nodes on scanned bark are up to two spacings apart. Longer edges are gaps. */
  minGapSpacings: 3,
  /** A gap follows the fitted circle only if the visible bark does, within this share of it. */
  maxCircleResidualPerRadius: 0.08,
  /** Under a third of a ring, bark relief changes the fitted radius by tens of per cent. */
  minCoverage: 0.33,
  /** An unseen quarter of the ring can hide a flute or a cavity. */
  minConfidentCoverage: 0.75,
  /** Mean turn per node beyond a convex ring's. A tour through random points has about 60°. */
  maxRoughnessDeg: 42,
  maxConfidentRoughnessDeg: 28,
  /** As many as can be edited with a finger. */
  maxVertexCount: 128,
};

export const STEM_AXIS = {
  /** Breast height first: it is above most buttresses and undergrowth, and below most forks. */
  seedHeightsM: [BREAST_HEIGHT_M, 0.7, 2, 0.3],
  /** A ring farther from the base than a 35° lean allows belongs to another tree. */
  maxLeanSlope: 0.7,
  /** The axis is sampled closely near the base, where sections are cut, and more widely above. */
  minStepM: 0.2,
  stepPerHeight: 0.1,
  /** How far flare and sweep can move the bark between two nodes. */
  searchMarginM: 0.1,
  searchMarginPerRadius: 0.35,
  /** A whorl or a shrub can hide the stem for this many steps. */
  maxMissedStepCount: 3,
  /** A ring that is this many times wider or narrower than the last one is not the same stem. */
  maxRadiusRatio: 1.6,
  /** The centre needs only the overall shape, so it is traced more coarsely than a section. */
  maxPointCount: 800,
  spacingFactor: 1.5,
  /** Lean is fitted over this distance each way, so that a burr or buttress does not tilt it. */
  minLeanWindowM: 0.8,
  leanWindowPerRadius: 4,
};

export const STEM_SEARCH = {
  /** Points closer than this belong to one object. It spans the shadow of a thin stem. */
  clusterCellSizeM: 0.2,
  /** The widest buttressed bases reach this far from their centre. */
  maxBaseRadiusM: 3.5,
  /** The stems of one tree stand within this distance of each other at section heights. */
  siblingDistanceM: 1,
  /** A second stem is scanned about as well as the first. Shrubs leave only fragments of rings. */
  minSiblingCoverageRatio: 0.6,
  /** Under a fifth of the main stem's diameter, a ring is a shoot, a stake or ivy. */
  minSiblingAreaRatio: 0.04,
  /** Bark gives the densest clusters, so only the largest are traced. */
  maxClusterCount: 8,
};

export const TERRAIN = {
  /** Wide enough that nearly every cell has a return from the soil between plants. */
  cellSizeM: 1,
  /** Neighbouring cells that differ by more are not both ground: about a 40° slope. */
  maxStepM: 0.85,
  /** This share of a cell's points may be reflections below the ground. */
  lowOutlierFraction: 0.01,
  /** Trunks are looked for this far above and below breast height. */
  trunkBandHalfHeightM: 0.3,
  /** Points of that band in touching cells of this size are one object, even when sampled. */
  objectCellSizeM: 0.4,
  /** The subject of a scan is among its most densely scanned objects. */
  maxObjectCount: 12,
};

export const GROUND = {
  /** Undergrowth can hide this much of the stem below its lowest ring. */
  searchDepthM: 3,
  /** Uphill, the ground within the fitted ring can lie this far above the lowest ring. */
  searchHeightM: 1,
  /** The plane is fitted to a ring that starts outside the root flare. */
  flareMarginM: 0.25,
  /** The narrowest ring that shows the ground is used, since ground is flat only locally. */
  ringWidthsM: [1, 3],
  /** The lowest point of a cell of this size is soil rather than grass. */
  cellSizeM: 0.2,
  /** Soil and litter lie this close to a plane. */
  toleranceM: 0.1,
  /** Ground surrounds a stem, even in a one-sided scan. Cut-off buttresses cover less. */
  minSurroundFraction: 0.45,
};

export const THINNING = {
  /** Half the finest node spacing, so that thinning does not show in an outline. */
  trunkVoxelSizeM: 0.01,
  /** The dense zone also takes in buttresses and the other stems of a fork. */
  trunkMarginM: 0.6,
  /** Higher up a stem is nearly round, and sections are rare. */
  denseTrunkHeightM: 4,
  upperTrunkVoxelSizeM: 0.02,
  /** Crown and ground need only look right: about two pixels with the whole tree on a phone. */
  crownVoxelsPerHeight: 250,
  minCrownVoxelSizeM: 0.02,
  /** No crown reaches farther from its trunk. */
  maxRadiusM: 30,
};

export const CROWN = {
  /** Parts of one tree lie in touching voxels of this size, even in an airborne scan. */
  voxelSizeM: 0.75,
  /** Ground and undergrowth stay below a cone of this height and slope round the base. */
  clearanceM: 0.75,
  clearanceSlope: 0.35,
  layerHeightM: 0.25,
  /** A layer is crown where it spreads this share of the widest layer beyond the bark. */
  minSpreadFraction: 0.25,
  /** Branches below a longer stretch of clear stem are shoots or undergrowth. */
  maxClearStemM: 1,
  /** Below these ratios to the stem's diameter, a scan shows a trunk with the stubs of limbs. */
  minHeightPerDiameter: 8,
  minWidthPerDiameter: 5,
  /** Phone LiDAR ends near 5 m, so a lower top is the sensor's range and not the tree's. */
  minHeightM: 5,
};
