/** The one parameter set that serves every scan. docs/scans.md explains the steps. */

import { BREAST_HEIGHT_M } from '@/domain/statics/inputLimits';

export const ORIENTATION = {
  /** Over this share of its height, a scan holds little more than the trunk. */
  trunkHeightFraction: 0.2,
  /** Z-up is the most common, so another axis ranks above it only with a waist this much narrower. */
  maxWaistRatioToZUp: 0.8,
  /** A stretch that is narrower than this share of the median one may as well be a twig. */
  minRelativeWaistRadius: 0.15,
  /** A scan reaches from just above the lowest section to just above the tallest tree. */
  heightLimitsM: { min: 0.5, max: 130 },
  /** Shrubs can make the true waist up to this many times wider than the other axis gives. */
  maxMisleadingWaistRatio: 2,
  /** Along the wrong axis, branches or the ground and two sides of a trunk make 80% of a ring. */
  minWholeRingCoverage: 0.9,
  /** Such a chance ring continues for less than its own diameter. */
  minStemLengthPerDiameter: 1.5,
  /** Height per diameter. A level limb, seen along its length, is far more slender in its crown. */
  maxShortTrunkSlenderness: 30,
  /** A stem that fills this share of the scan's height has no crown to show which end is up. */
  minCrownlessStemFraction: 0.5,
  /** Stems taper. One whose upper third is this many times as wide as its lower may be inverted. */
  minInvertedRadiusRatio: 1.015,
};

export const SLICE = {
  /** Thin enough that root flare moves the bark by less than a scanner's noise. */
  minHalfThicknessM: 0.025,
  /** A large stem changes shape more slowly, and its deep flutes get few returns. */
  halfThicknessPerRadius: 0.025,
  /** A sparse scan needs a thicker slice, but beyond this taper and sweep blur the ring. */
  maxHalfThicknessM: 0.12,
  /** A slice thickens until each node averages about ten points, which cuts noise to a third. */
  targetPointCount: 700,
  /** More points than this no longer move the mean position of the bark. */
  maxPointCount: 3000,
};

export const BARK_NODES = {
  /** Bark furrows and scanner noise are finer than this, and carry no load. */
  minSpacingM: 0.015,
  /** The two faces of a plank buttress, about 10 cm apart, must stay separate. */
  maxSpacingM: 0.05,
  /** About 80 nodes on a round stem, whose polygon keeps 99.8% of the section modulus. */
  spacingPerRadius: 1 / 15,
  /** Bark is upright, so its points pile up in plan view. Leaves and stray returns do not. */
  minRelativeDensity: 0.3,
  /**
   * What to try after a poor fit. A thick shrub reaches half the density of bark. Moss, rough bark
   * and drift in a phone scan can widen the band of points to about 8 cm.
   */
  retries: [
    { spacingFactor: 1, minRelativeDensity: 0.7 },
    { spacingFactor: 1.6, minRelativeDensity: 0.5 },
    { spacingFactor: 2.5, minRelativeDensity: 0.5 },
  ],
  /** A fluted stem in a clean scan fits this well. */
  sufficientFit: 0.7,
  /** A closed ring with this share of the nodes is the stem, and the rest are other objects. */
  minClosedRingShare: 0.25,
  /** A retry rounds off flutes and drops sparse bark, so it must fit clearly better. */
  minFitGain: 0.1,
  /** Enough for 25 m of buttressed perimeter. It bounds the time of the tour search. */
  maxCount: 400,
};

export const CLUTTER = {
  /** A twig makes the tour go out and back by at least one spacing each way. */
  minSavingSpacings: 1.5,
  /** Wood does not hang on a neck narrower than this. A loop of leaves or a second stem does. */
  minNeckSpacings: 1.5,
  /** A lone bark point in the middle of a 150° gap lengthens the chord by 26%. */
  maxDetourPerGap: 0.3,
  /** Stray returns inside a stem come singly. This many in a row are a surface. */
  minPocketNodeCount: 4,
  /** A tour with more nodes than one ring has, which turns this much at most of them, is foliage. */
  minFoliageNodeCount: 100,
  minFoliageTurnDeg: 36,
  /** Not even a plank buttress runs this straight for this far. */
  minWallLengthM: 1.6,
  wallToleranceM: 0.025,
};

export const PLANKS = {
  /** A fluted stem fills over two thirds of its hull, and one with plank buttresses less. */
  maxSolidity: 0.6,
  /** Only large trees grow planks. */
  minPerimeterM: 5,
  /** One plank can hide this much of the next from the scanner. */
  maxShadowM: 0.5,
  /** Between planks, the bark lies at about this share of their reach. */
  coreRadiusFraction: 0.2,
};

export const OUTLINE = {
  /** Fewer nodes cannot tell a ring from a clump. This is a stem of about 6 cm. */
  minNodeCount: 9,
  /** A loop without gaps that fills this share of its hull is an oval. */
  minOvalSolidity: 0.95,
  /** A loop that is neither round nor oval needs this many to show a shape: a few for each lobe. */
  minIrregularNodeCount: 24,
  /** Where one straight edge closes over this share of the perimeter, only one side was scanned. */
  oneSidedGapFraction: 0.22,
  /** One side of a stem bulges and nearly fills its hull. Crossing branches do not. */
  minOneSidedSolidity: 0.7,
  /** Taken in 16 steps, a third of a ring turns by 8° at each. Walls and fences run straight. */
  coarseStepCount: 16,
  minOneSidedTurnDeg: 5,
  /** A loop with less area per half perimeter, in spacings, is a twig or a clump of leaves. */
  minWidthSpacings: 1.5,
  /** A scanner cannot see into wood, so a loop round this many other nodes is undergrowth. */
  maxInnerNodeFraction: 0.25,
  /** Neighbouring nodes on scanned bark are up to two spacings apart. Longer edges are gaps. */
  minGapSpacings: 3,
  /** In a sparse scan an edge that spans under 20° of the ring still describes the bark, */
  minGapPerPerimeter: 1 / 18,
  /** unless it is long enough to hide a flute. */
  maxSampledEdgeM: 0.12,
  /** A gap follows the fitted circle only if the visible bark does, within this share of it. */
  maxCircleResidualPerRadius: 0.07,
  /** Under a quarter of a ring, bark relief changes the fitted radius by tens of per cent. */
  minCoverage: 0.25,
  /** An unseen quarter of the ring can hide a flute or a cavity. */
  minConfidentCoverage: 0.75,
  /** On other than a round stem, straight edges over a longer share cut off whole lobes. */
  minConfidentIrregularCoverage: 0.9,
  /** At its median node, bark turns by up to about 20°, and a loop of leaves by 30° to 65°. */
  maxTurnDeg: 30,
  maxConfidentTurnDeg: 25,
  /** Along bark the turn changes gradually. From leaf to leaf it changes by more than this, */
  minJaggedTurnChangeDeg: 50,
  /** and over this share of the perimeter the leaves add 7% or more to the modulus. */
  maxJaggedFraction: 0.15,
  /** As many as can be edited with a finger. */
  maxVertexCount: 128,
};

export const SCATTER = {
  /** Points farther than this from an outline cannot have moved it. */
  maxDistanceM: 0.12,
  /** The scatter is the distance from the outline within which this share of the others lie. */
  quantile: 0.95,
  /** With more scatter than this share of the radius, modulus errors of 5% and more appear. */
  maxPerRadius: 0.08,
};

export const SPURS = {
  /** Stakes and ivy stems, with their noise band, are narrower than this. */
  maxWidthM: 0.14,
  /** The lobes of a small stem are wider than this share of its radius. */
  maxWidthPerRadius: 0.5,
  /** A spur lowers the modulus by about its share of the radius. Lobe tips project less than this. */
  minLengthPerRadius: 0.09,
};

export const STEM_AXIS = {
  /** Breast height first: it is above most buttresses and undergrowth, and below most forks. */
  seedHeightsM: [BREAST_HEIGHT_M, 0.7, 2, 0.3],
  /** A ring farther from the base than a 35° lean allows belongs to another tree. */
  maxLeanSlope: 0.7,
  /** The axis is sampled closely near the base, where sections are cut, and more widely above. */
  minStepM: 0.2,
  stepPerHeight: 0.15,
  /** Locating the base and the dense zone needs only every other ring. */
  quickStepFactor: 2,
  /** How far flare and sweep can move the bark between two nodes. */
  searchMarginM: 0.1,
  searchMarginPerRadius: 0.35,
  /** A whorl or a shrub can hide the stem for this many steps. */
  maxMissedStepCount: 3,
  /** A ring that is this many times wider or narrower than the last one is not the same stem. */
  maxRadiusRatio: 1.6,
  /** The centre needs only the overall shape, so it is traced more coarsely than a section. */
  maxPointCount: 500,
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
  /** A stem shows the same ring this much higher. A chance ring of leaves does not. */
  minLengthM: 0.2,
  /** Bark gives the densest clusters, so only the largest are traced. */
  maxClusterCount: 8,
};

export const SIBLINGS = {
  /** The stems of one tree stand within this distance of each other at section heights. */
  maxDistanceM: 1,
  /** Points nearer than this to the main outline are its own noise band. */
  minClearanceSpacings: 2,
  /** Under a fifth of the main stem's diameter, a ring is a shoot, a stake or ivy. */
  minAreaRatio: 0.04,
};

export const TERRAIN = {
  /** Wide enough that nearly every cell has a return from the soil between plants. */
  cellSizeM: 1,
  /** Neighbouring cells that differ by more are not both ground: about a 40° slope. */
  maxStepM: 0.85,
  /** Trees that were cut out of one site stand within this height of each other. */
  maxLevelDifferenceM: 1.5,
  /** This share of a cell's points may be reflections below the ground. */
  lowOutlierFraction: 0.01,
  /** Trunks are looked for in a band of this half height round each seed height. */
  trunkBandHalfHeightM: 0.3,
  /** Points of that band in touching cells of this size are one object, even when sampled. */
  objectCellSizeM: 0.4,
  /** Where no ring shows, the trunk is what stands here: above the grass, below any fork. */
  roughTrunkHeightM: 0.7,
  /** The subject of a scan is among its most densely scanned objects. */
  maxObjectCount: 12,
};

export const GROUND = {
  /** Downhill, the ground within the fitted ring can lie this far below breast height. */
  searchDepthM: 3.5,
  /** Roots rise above the ground for this far beyond the bark at breast height. */
  flareMarginM: 0.25,
  /** Below this height, a ground level that is 15 cm too high lowers the modulus by about 10%. */
  flareHeightM: 0.6,
  /** Plank buttresses run out this many times farther than those roots. */
  footRadiusFactor: 2.5,
  /** Litter and grass stand this high above the plane. */
  clearanceM: 0.06,
  /** The plane is fitted to the narrowest ring outside the flare: ground is flat only locally. */
  ringWidthsM: [1, 3],
  /** The lowest point of a cell of this size is soil rather than grass. */
  cellSizeM: 0.2,
  /** Soil and litter lie this close to a plane. */
  toleranceM: 0.1,
  /** Ground surrounds a stem, even in a one-sided scan. Cut-off buttresses cover less. */
  minSurroundFraction: 0.55,
  /** That share is counted in sectors of 15°. */
  sectorCount: 24,
};

export const STEM_FOOT = {
  /** Bark meets soil this close to a plane, */
  toleranceM: 0.04,
  /** in this share of the scanned sectors. An edge left by shadows or by editing is ragged. */
  minInlierFraction: 0.8,
  /** A shorter arc than 150° does not fix the slope across it. */
  minSectorCount: 10,
  /** A base farther than this below the foot puts the sections too deep into the root flare. */
  maxHeightM: 0.1,
};

export const THINNING = {
  /** Finer than the node spacing, so that thinning does not show in an outline. */
  trunkVoxelSizeM: 0.01,
  /** The dense zone also takes in buttresses and the other stems of a fork. */
  trunkMarginM: 0.6,
  /** Higher up a stem is nearly round, and sections are rare. */
  denseTrunkHeightM: 4,
  upperTrunkVoxelSizeM: 0.02,
  /** The stem and its fork continue above the last ring that a quick trace finds. */
  stemOverrunM: 2,
  /** Crown and ground need only look right: about three pixels with the whole tree on a phone. */
  crownVoxelsPerHeight: 200,
  minCrownVoxelSizeM: 0.04,
  maxCrownVoxelSizeM: 0.16,
  /** No crown reaches farther from its trunk. */
  maxDistanceM: 30,
};

export const CROP_EDGE = {
  /** A side of the crown's hull is checked in steps of this share of the crown's width, */
  stepPerWidth: 0.02,
  /** for points within this share of it. */
  tolerancePerWidth: 0.015,
  /** Whole crowns line a side for up to about a quarter of their width. */
  minLengthPerWidth: 0.29,
  /** Hull edges that differ by more than this in direction belong to separate cuts. */
  maxSameSideAngleDeg: 20,
  /** A cut at this share of the opposite side's reach takes a tenth off a symmetric crown. */
  minShallowReach: 0.8,
};

export const CROWN = {
  /** Parts of one tree lie in touching voxels of this size, even in an airborne scan. */
  voxelSizeM: 0.75,
  /** Ground and undergrowth stay below a cone of this height and slope round the base. */
  clearanceM: 0.75,
  clearanceSlope: 0.35,
  /** Of several separate trees, this one is that which fills the column over the stem. */
  coreRadiusM: 2,
  /** The resolution of the crown base, which an arborist judges to half a metre. */
  layerHeightM: 0.25,
  /** A layer is crown where it spreads this share of the widest layer beyond the bark. */
  minSpreadFraction: 0.25,
  /** Branches below a longer stretch of clear stem are shoots or undergrowth. */
  maxClearStemM: 1,
  /** Below these ratios to the stem's diameter, a scan shows a trunk with the stubs of limbs. */
  minHeightPerDiameter: 8,
  minWidthPerDiameter: 5,
  /** A crown is widest at one level. A crop leaves the same edge over half of its depth, */
  croppedDepthFraction: 0.5,
  /** to within this share of its width, */
  croppedEdgeTolerance: 0.01,
  /** in this share of all directions. Whole crowns do so by chance in a tenth of them. */
  minCroppedDirectionFraction: 0.25,
  /** A crown thins out toward its top. One that the scan cuts off stays this dense to the end. */
  maxTopRelativeDensity: 0.6,
  /** A sparse top is cut off if points lie within this share of the crown's width below it, */
  flatTopDepthPerWidth: 0.01,
  /** in cells of this size, */
  flatTopCellSizePerWidth: 0.06,
  /** in this many cells. A whole crown ends in a few leaders. */
  minFlatTopCellCount: 12,
  /** Phone LiDAR ends near 5 m, so a lower top is the sensor's range and not the tree's. */
  minHeightM: 5,
};
