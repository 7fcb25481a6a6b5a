import { computeArea } from '@/domain/geometry/polygon';
import type { Polygon } from '@/domain/geometry/types';
import { createTestCircle, createTestCrossSection, TEST_TIMESTAMP } from '@/testing/records';

import { setDrawnDecay, trimDecayToOutline } from './decayEdits';
import { EDIT_TIMESTAMP } from './testing/sections';

const DECAY = createTestCircle(0.1);
const CARRIED_SECTION = createTestCrossSection({
  decayPolygons: [DECAY],
  decayMeasuredAt: TEST_TIMESTAMP,
  isDecayCarriedOver: true,
});

describe('setDrawnDecay', () => {
  it('dates new decay', () => {
    expect(setDrawnDecay(createTestCrossSection(), [DECAY], EDIT_TIMESTAMP).decayMeasuredAt).toBe(
      EDIT_TIMESTAMP,
    );
  });

  it('keeps the original date of carried-over decay', () => {
    const section = setDrawnDecay(
      CARRIED_SECTION,
      [DECAY, createTestCircle(0.02, [0.2, 0])],
      EDIT_TIMESTAMP,
    );

    expect(section).toMatchObject({ isDecayCarriedOver: true, decayMeasuredAt: TEST_TIMESTAMP });
  });

  it('returns the section to assumed solid when the last polygon is removed', () => {
    expect(setDrawnDecay(CARRIED_SECTION, [], EDIT_TIMESTAMP)).toMatchObject({
      isDecayCarriedOver: false,
      decayMeasuredAt: null,
    });
  });
});

describe('trimDecayToOutline', () => {
  it('cuts a square over one quadrant to a quarter circle', () => {
    const square: Polygon = [
      [0, 0],
      [1, 0],
      [1, 1],
      [0, 1],
    ];

    const { decayPolygons } = trimDecayToOutline(
      createTestCrossSection({ decayPolygons: [square] }),
    );

    expect(decayPolygons.map(computeArea)).toEqual([expect.closeTo((Math.PI * 0.3 ** 2) / 4, 3)]);
  });

  it('does not drop a polygon that lies wholly outside', () => {
    const decayPolygons = [createTestCircle(0.1, [2, 0])];

    expect(trimDecayToOutline(createTestCrossSection({ decayPolygons })).decayPolygons).toEqual(
      decayPolygons,
    );
  });
});
