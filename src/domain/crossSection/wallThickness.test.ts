import { computeArea, computeBounds } from '@/domain/geometry/polygon';
import { analyseSection } from '@/domain/statics/analyseSection';
import { createTestCircle, createTestCrossSection } from '@/testing/records';

import { buildDecayFromWalls } from './wallThickness';

const SECTION = createTestCrossSection();

/** Returns readings from north, east, south and west. */
function createReadings(thicknessesCm: number[]) {
  return thicknessesCm.map((thicknessCm, index) => ({ bearingDeg: 90 * index, thicknessCm }));
}

describe('buildDecayFromWalls', () => {
  it('builds a round cavity from four equal readings', () => {
    const [decay] = buildDecayFromWalls(SECTION, createReadings([10, 10, 10, 10]));

    expect(computeArea(decay)).toBeCloseTo(Math.PI * 0.2 ** 2, 3);
  });

  it('leaves each thickness on its own bearing, in any input order', () => {
    const section = createTestCrossSection({ outline: createTestCircle(0.3, [1, 2]) });

    const [decay] = buildDecayFromWalls(section, createReadings([8, 10, 12, 11]).reverse());

    expect(computeBounds(decay)).toEqual({
      maxY: expect.closeTo(2.22),
      maxX: expect.closeTo(1.2),
      minY: expect.closeTo(1.82),
      minX: expect.closeTo(0.81),
    });
  });

  it('measures from under deducted bark', () => {
    const [decay] = buildDecayFromWalls(
      { ...SECTION, barkThicknessCm: 2 },
      createReadings([10, 10, 10, 10]),
    );

    expect(computeArea(decay)).toBeCloseTo(Math.PI * 0.18 ** 2, 3);
  });

  it('opens the cavity where the thickness is 0', () => {
    const decayPolygons = buildDecayFromWalls(SECTION, createReadings([0, 0, 10, 10]));

    expect(analyseSection({ ...SECTION, decayPolygons }).isCavityOpen).toBe(true);
  });
});
