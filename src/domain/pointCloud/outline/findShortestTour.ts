import type { Point } from '@/domain/geometry/types';
import { computePlanDistance } from '@/domain/pointCloud/planGrid';

/** Node indices in the order of a closed path. */
export type Tour = number[];

/** `distances[i][j]` is the distance in metres between nodes i and j. */
export type DistanceMatrix = Float64Array[];

/** Smaller gains are rounding error, and accepting them could loop for ever. */
const MIN_GAIN_M = 1e-9;

export function computeDistanceMatrix(nodes: Point[]): DistanceMatrix {
  const distances = nodes.map(() => new Float64Array(nodes.length));
  for (let row = 0; row < nodes.length; row += 1) {
    for (let column = 0; column < row; column += 1) {
      const distanceM = computePlanDistance(nodes[row], nodes[column]);
      distances[row][column] = distanceM;
      distances[column][row] = distanceM;
    }
  }
  return distances;
}

function buildNearestNeighbourTour(distances: DistanceMatrix): Tour {
  const tour = distances.map((_, node) => node);
  const nodeCount = tour.length;
  for (let index = 1; index < nodeCount; index += 1) {
    const fromPrevious = distances[tour[index - 1]];
    let nearest = index;
    for (let candidate = index + 1; candidate < nodeCount; candidate += 1) {
      if (fromPrevious[tour[candidate]] < fromPrevious[tour[nearest]]) nearest = candidate;
    }
    [tour[index], tour[nearest]] = [tour[nearest], tour[index]];
  }
  return tour;
}

/** The 2-opt move: replaces edges a–b and c–d by a–c and b–d. Returns whether any was made. */
function reverseSegments(tour: Tour, distances: DistanceMatrix): boolean {
  const nodeCount = tour.length;
  let hasImproved = false;
  for (let first = 0; first < nodeCount - 2; first += 1) {
    const fromA = distances[tour[first]];
    for (let second = first + 2; second < nodeCount; second += 1) {
      const b = tour[first + 1];
      const c = tour[second];
      const d = tour[(second + 1) % nodeCount];
      if (fromA[b] + distances[c][d] - fromA[c] - distances[b][d] < MIN_GAIN_M) continue;
      tour.splice(first + 1, second - first, ...tour.slice(first + 1, second + 1).reverse());
      hasImproved = true;
    }
  }
  return hasImproved;
}

/** Moves single nodes into an edge where they add less length. Returns whether any moved. */
function relocateNodes(tour: Tour, distances: DistanceMatrix): boolean {
  const edgeCount = tour.length - 1;
  let hasImproved = false;
  for (let index = 0; index <= edgeCount; index += 1) {
    const [node] = tour.splice(index, 1);
    const fromNode = distances[node];
    const getDetour = (slot: number): number => {
      const previous = tour[(slot + edgeCount - 1) % edgeCount];
      const next = tour[slot % edgeCount];
      return fromNode[previous] + fromNode[next] - distances[previous][next];
    };
    let bestSlot = index;
    let bestDetourM = getDetour(index) - MIN_GAIN_M;
    for (let slot = 0; slot < edgeCount; slot += 1) {
      const detourM = getDetour(slot);
      if (detourM >= bestDetourM) continue;
      bestSlot = slot;
      bestDetourM = detourM;
      hasImproved = true;
    }
    tour.splice(bestSlot, 0, node);
  }
  return hasImproved;
}

/**
 * Orders the nodes into a short closed path. The shortest tour through samples of a closed curve
 * is that curve, however concave, and a tour that 2-opt cannot shorten never crosses itself.
 */
export function findShortestTour(distances: DistanceMatrix): Tour {
  const tour = buildNearestNeighbourTour(distances);
  let hasImproved = true;
  while (hasImproved) {
    hasImproved = reverseSegments(tour, distances) || relocateNodes(tour, distances);
  }
  return tour;
}
