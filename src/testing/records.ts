import { randomUUID } from 'node:crypto';

import type { Point, Polygon } from '@/domain/geometry/types';
import type { Assessment, CrossSection, Tree, User } from '@/domain/records';

export const TEST_USER_ID = '11111111-1111-4111-8111-111111111111';
export const TEST_TIMESTAMP = '2026-03-12T10:00:00.000Z';

export function createTestCircle(radiusM: number, [centerX, centerY]: Point = [0, 0]): Polygon {
  const vertexCount = 128;
  return Array.from({ length: vertexCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / vertexCount;
    return [centerX + radiusM * Math.cos(angleRad), centerY + radiusM * Math.sin(angleRad)];
  });
}

export function createTestUser(overrides: Partial<User> = {}): User {
  return {
    id: TEST_USER_ID,
    email: 'arborist@example.com',
    displayName: 'Robin Ash',
    units: 'metric',
    defaultWindSpeed: 25,
    createdAt: TEST_TIMESTAMP,
    updatedAt: TEST_TIMESTAMP,
    ...overrides,
  };
}

export function createTestTree(overrides: Partial<Tree> = {}): Tree {
  return {
    id: randomUUID(),
    ownerId: TEST_USER_ID,
    tag: 'T-001',
    speciesName: 'Small-leaved lime',
    taxonId: null,
    lat: 52.6447,
    lon: -1.1339,
    siteName: 'Abbey Park',
    notes: '',
    status: 'unassessed',
    latestSafetyFactor: null,
    lastAssessedAt: null,
    createdAt: TEST_TIMESTAMP,
    updatedAt: TEST_TIMESTAMP,
    ...overrides,
  };
}

/** Returns a solid circular section of 0.3 m radius at 1 m. */
export function createTestCrossSection(overrides: Partial<CrossSection> = {}): CrossSection {
  return {
    id: randomUUID(),
    heightM: 1,
    outline: createTestCircle(0.3),
    outlineSource: 'circle',
    outlineMeasuredAt: TEST_TIMESTAMP,
    isOutlineCarriedOver: false,
    extraction: null,
    barkThicknessCm: 0,
    decayPolygons: [],
    decayMeasuredAt: null,
    isDecayCarriedOver: false,
    isDecayPositionUnconfirmed: false,
    tomographyFileKey: null,
    tomogram: null,
    areaM2: null,
    sectionModulusM3: null,
    safetyFactor: null,
    ...overrides,
  };
}

/** Returns a complete draft whose safety factor by the closed-form formula is 6.71. */
export function createTestAssessment(overrides: Partial<Assessment> = {}): Assessment {
  return {
    id: randomUUID(),
    treeId: randomUUID(),
    ownerId: TEST_USER_ID,
    state: 'draft',
    sequence: 1,
    heightM: 20,
    crownBaseM: 6,
    crownWidthXM: 10,
    crownWidthYM: null,
    dbhCm: 60,
    windSpeed: 25,
    exposure: 'open',
    dragCoeff: 0.25,
    woodStrengthMPa: 40,
    woodStrengthBasis: 'override',
    measurements: [],
    crossSections: [createTestCrossSection()],
    scanIds: [],
    health: {
      vitality: null,
      defects: [],
      photos: [],
      notes: '',
      recommendedWork: '',
      nextInspectionOn: null,
      priority: 'none',
      carriedOverFrom: null,
    },
    safetyFactor: null,
    governingSectionId: null,
    warnings: [],
    result: null,
    crownReduction: null,
    assessorName: '',
    createdAt: TEST_TIMESTAMP,
    updatedAt: TEST_TIMESTAMP,
    finalisedAt: null,
    ...overrides,
  };
}
