import { extent, max, mean } from 'd3-array';

import { createEllipse } from '@/domain/geometry/shapes';
import { samplePositions } from '@/domain/pointCloud/samplePositions';
import type { Assessment } from '@/domain/records';
import { runTaskSync } from '@/domain/task';
import { createTestAssessment, createTestCircle, createTestCrossSection } from '@/testing/records';

import { buildMeasuredModel } from './buildMeasuredModel';
import { findMeasuredShape } from './measuredShape';
import { matchCloseTo } from './testing/camera';

function buildPositions(overrides: Partial<Assessment>) {
  const shape = findMeasuredShape(createTestAssessment(overrides))!;
  return samplePositions(runTaskSync(buildMeasuredModel(shape)).cloud, Infinity);
}

function buildStemSlice(overrides: Partial<Assessment>, heightM: number) {
  return buildPositions({ heightM: null, ...overrides }).filter(
    ([, , z]) => Math.abs(z - heightM) < 0.01,
  );
}

it('follows an oval outline at the height of its section', () => {
  const slice = buildStemSlice(
    { crossSections: [createTestCrossSection({ outline: createEllipse(0.5, 0.2) })] },
    1,
  );
  expect([max(slice, ([x]) => x), max(slice, ([, y]) => y)]).toEqual(matchCloseTo([0.5, 0.2]));
});

it('interpolates the radius between sections of opposite winding', () => {
  const crossSections = [
    createTestCrossSection({ heightM: 0, outline: createTestCircle(0.5) }),
    createTestCrossSection({ heightM: 1, outline: createTestCircle(0.3).reverse() }),
  ];
  const slice = buildStemSlice({ crossSections }, 0.5);
  expect(extent(slice, ([x, y]) => Math.hypot(x, y))).toEqual(matchCloseTo([0.4, 0.4]));
});

it('builds a round stem from dbhCm when there is no section', () => {
  const slice = buildStemSlice({ crossSections: [], dbhCm: 80 }, 1.3);
  expect(mean(slice, ([x, y]) => Math.hypot(x, y))).toBeCloseTo(0.4);
});

describe('with a crown 20 m high, 14 m by 8 m wide', () => {
  const positions = buildPositions({ heightM: 20, crownWidthXM: 14, crownWidthYM: 8 });

  it.each([
    ['crownWidthXM', 0, 14],
    ['crownWidthYM', 1, 8],
    ['heightM', 2, 20],
  ])('spans %s to within 5%%', (_, axis, expectedM) => {
    const [minM = 0, maxM = 0] = extent(positions, (position) => position[axis]);
    expect((maxM - minM) / expectedM).toBeCloseTo(1, 1);
  });
});

describe('findMeasuredShape', () => {
  it('omits the crown when crownBaseM is above heightM', () => {
    expect(
      findMeasuredShape(createTestAssessment({ heightM: 20, crownBaseM: 25 }))?.crown,
    ).toBeNull();
  });

  it('returns null without a section, a valid dbhCm or a complete crown', () => {
    const assessment = createTestAssessment({ crossSections: [], dbhCm: -3, crownBaseM: null });
    expect(findMeasuredShape(assessment)).toBeNull();
  });
});
