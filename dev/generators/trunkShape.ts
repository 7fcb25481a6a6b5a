import type { Point, Polygon } from '@/domain/geometry/types';
import { convertToRadians } from '@/domain/numbers';
import { convertToScenePosition, createPlaneFrame, type PlaneFrame } from '@/domain/planeFrame';
import { BREAST_HEIGHT_M } from '@/domain/statics/inputLimits';
import { computeDotProduct, scaleVector, type Vector3 } from '@/domain/vector3';
import { createRandomSource, type RandomSource } from '@/domain/viewer/randomSource';

/** Directions are anticlockwise from the x axis. A height is the z of a point on the stem axis. */
export interface TrunkOptions {
  seed: number;
  /** The mean radius at 1.3 m, without flare. */
  radiusM: number;
  /** The fraction of the radius lost per metre of height. */
  taperPerM: number;
  lobeCount: number;
  /** The lobes' amplitude as a fraction of the radius. */
  lobeDepth: number;
  /** How far the buttresses, one per lobe, extend at the base, as a fraction of the radius. */
  buttressFlare: number;
  /** The height over which the flare falls to 1/e. */
  flareHeightM: number;
  leanDeg: number;
  leanDirectionDeg: number;
  groundSlopeDeg: number;
  uphillDirectionDeg: number;
}

interface Harmonic {
  order: number;
  amplitude: number;
  phaseRad: number;
}

interface Buttress {
  angleRad: number;
  extent: number;
}

/** A straight stem whose axis meets a planar ground at the origin. Metres, Z-up. */
export interface TrunkShape extends TrunkOptions {
  /** The plane square to the stem at the origin. */
  baseFrame: PlaneFrame;
  harmonics: Harmonic[];
  buttresses: Buttress[];
}

const DEFAULT_OPTIONS: TrunkOptions = {
  seed: 1,
  radiusM: 0.35,
  taperPerM: 0.02,
  lobeCount: 5,
  lobeDepth: 0,
  buttressFlare: 0,
  flareHeightM: 0.4,
  leanDeg: 0,
  leanDirectionDeg: 30,
  groundSlopeDeg: 0,
  uphillDirectionDeg: 110,
};

const SECONDARY_HARMONIC_SHARE = 0.3;
const FLARE_SHARE_BETWEEN_BUTTRESSES = 0.2;

function createHarmonics(options: TrunkOptions, random: RandomSource): Harmonic[] {
  const secondaryAmplitude = options.lobeDepth * SECONDARY_HARMONIC_SHARE;
  return [
    { order: options.lobeCount, amplitude: options.lobeDepth },
    { order: 2, amplitude: secondaryAmplitude },
    { order: options.lobeCount + 3, amplitude: secondaryAmplitude },
  ].map((harmonic) => ({ ...harmonic, phaseRad: random.sampleAngle() }));
}

export function createTrunkShape(overrides: Partial<TrunkOptions> = {}): TrunkShape {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const random = createRandomSource(options.seed);
  const harmonics = createHarmonics(options, random);
  const buttresses = Array.from({ length: options.lobeCount }, (_, index) => ({
    angleRad: (2 * Math.PI * index + harmonics[0].phaseRad) / options.lobeCount,
    extent: random.sampleUniform(0.45, 1 - FLARE_SHARE_BETWEEN_BUTTRESSES),
  }));
  const leanRad = convertToRadians(options.leanDeg);
  const directionRad = convertToRadians(options.leanDirectionDeg);
  const axis: Vector3 = [
    Math.sin(leanRad) * Math.cos(directionRad),
    Math.sin(leanRad) * Math.sin(directionRad),
    Math.cos(leanRad),
  ];
  return { ...options, harmonics, buttresses, baseFrame: createPlaneFrame([0, 0, 0], axis) };
}

function getFlare(shape: TrunkShape, heightM: number, angleRad: number): number {
  const concentration = shape.lobeCount ** 2 * 0.7;
  let profile = FLARE_SHARE_BETWEEN_BUTTRESSES;
  for (const buttress of shape.buttresses) {
    const alignment = Math.cos(angleRad - buttress.angleRad);
    profile += buttress.extent * Math.exp(concentration * (alignment - 1));
  }
  return shape.buttressFlare * profile * Math.exp(-Math.max(heightM, 0) / shape.flareHeightM);
}

function getTrunkRadius(shape: TrunkShape, heightM: number, angleRad: number): number {
  let relativeRadius = 1 + getFlare(shape, heightM, angleRad);
  for (const { order, amplitude, phaseRad } of shape.harmonics) {
    relativeRadius += amplitude * Math.cos(order * angleRad - phaseRad);
  }
  return shape.radiusM * (1 - shape.taperPerM) ** (heightM - BREAST_HEIGHT_M) * relativeRadius;
}

function getOutlinePoint(shape: TrunkShape, heightM: number, angleRad: number): Point {
  const radiusM = getTrunkRadius(shape, heightM, angleRad);
  return [radiusM * Math.cos(angleRad), radiusM * Math.sin(angleRad)];
}

/** Returns the exact outline square to the stem at `heightM`, with the stem axis at (0, 0). */
export function getTrunkOutline(shape: TrunkShape, heightM: number, vertexCount = 360): Polygon {
  return Array.from({ length: vertexCount }, (_, index) =>
    getOutlinePoint(shape, heightM, (2 * Math.PI * index) / vertexCount),
  );
}

export function getAxisPosition({ baseFrame }: TrunkShape, heightM: number): Vector3 {
  return scaleVector(baseFrame.normal, heightM / baseFrame.normal[2]);
}

export function getBarkPosition(shape: TrunkShape, heightM: number, angleRad: number): Vector3 {
  const frame = { ...shape.baseFrame, origin: getAxisPosition(shape, heightM) };
  return convertToScenePosition(frame, getOutlinePoint(shape, heightM, angleRad));
}

/** Returns the radial distance in metres from the bark to `position`: negative inside the stem. */
export function getDistanceToBark(shape: TrunkShape, position: Vector3): number {
  const { xAxis, yAxis, normal } = shape.baseFrame;
  const x = computeDotProduct(position, xAxis);
  const y = computeDotProduct(position, yAxis);
  const heightM = computeDotProduct(position, normal) * normal[2];
  return Math.hypot(x, y) - getTrunkRadius(shape, heightM, Math.atan2(y, x));
}

export function getGroundHeight(shape: TrunkShape, x: number, y: number): number {
  const uphillRad = convertToRadians(shape.uphillDirectionDeg);
  const uphillDistanceM = x * Math.cos(uphillRad) + y * Math.sin(uphillRad);
  return uphillDistanceM * Math.tan(convertToRadians(shape.groundSlopeDeg));
}
