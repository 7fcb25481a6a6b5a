export type Vector3 = [x: number, y: number, z: number];

export function addVectors(first: Vector3, second: Vector3): Vector3 {
  return [first[0] + second[0], first[1] + second[1], first[2] + second[2]];
}

export function subtractVectors(first: Vector3, second: Vector3): Vector3 {
  return [first[0] - second[0], first[1] - second[1], first[2] - second[2]];
}

export function scaleVector([x, y, z]: Vector3, factor: number): Vector3 {
  return [x * factor, y * factor, z * factor];
}

/** Returns `origin` + `factor` × `direction`. */
export function addScaledVector(origin: Vector3, direction: Vector3, factor: number): Vector3 {
  return [
    origin[0] + direction[0] * factor,
    origin[1] + direction[1] * factor,
    origin[2] + direction[2] * factor,
  ];
}

export function interpolateVectors(start: Vector3, end: Vector3, fraction: number): Vector3 {
  return addScaledVector(start, subtractVectors(end, start), fraction);
}

export function computeDotProduct(first: Vector3, second: Vector3): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function computeCrossProduct(first: Vector3, second: Vector3): Vector3 {
  return [
    first[1] * second[2] - first[2] * second[1],
    first[2] * second[0] - first[0] * second[2],
    first[0] * second[1] - first[1] * second[0],
  ];
}

export function getVectorLength(vector: Vector3): number {
  return Math.sqrt(computeDotProduct(vector, vector));
}

export function normaliseVector(vector: Vector3): Vector3 {
  return scaleVector(vector, 1 / getVectorLength(vector));
}
