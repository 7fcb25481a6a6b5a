import fc from 'fast-check';

import {
  getInertiaTranslation,
  INERTIA_DURATION_MS,
  interpolateOrbits,
  panOrbit,
  rotateOrbit,
  zoomOrbit,
} from './orbit';
import { createProjection } from './projection';
import { matchCloseTo, TEST_ORBIT, TEST_VIEWPORT } from './testing/camera';

describe('rotateOrbit', () => {
  it('moves the near side of the trunk right for a drag to the right', () => {
    const project = createProjection(rotateOrbit(TEST_ORBIT, [50, 0]), TEST_VIEWPORT);
    expect(project([0, -0.3, 1])?.[0]).toBeGreaterThan(200);
  });

  it('stops when the camera looks straight down', () => {
    expect(rotateOrbit(TEST_ORBIT, [0, 5000]).elevationRad).toBeCloseTo(Math.PI / 2);
  });
});

describe('panOrbit', () => {
  it('keeps the former target under the fingers from any viewing angle', () => {
    const delta = fc.integer({ min: -200, max: 200 });
    fc.assert(
      fc.property(fc.tuple(delta, delta), delta, delta, (rotation, deltaX, deltaY) => {
        const orbit = panOrbit(rotateOrbit(TEST_ORBIT, rotation), [deltaX, deltaY], TEST_VIEWPORT);
        const point = createProjection(orbit, TEST_VIEWPORT)(TEST_ORBIT.target);
        expect(point).toEqual(matchCloseTo([200 + deltaX, 350 + deltaY]));
      }),
      { seed: 1 },
    );
  });
});

describe('zoomOrbit', () => {
  it('halves distanceM for a scale of 2', () => {
    expect(zoomOrbit(TEST_ORBIT, 2).distanceM).toBe(2.5);
  });

  it('stops 0.5 m from the target', () => {
    expect(zoomOrbit(TEST_ORBIT, 1000).distanceM).toBe(0.5);
  });
});

describe('interpolateOrbits', () => {
  it('does not unwind whole turns', () => {
    const start = { ...TEST_ORBIT, azimuthRad: 4 * Math.PI - 0.2 };
    expect(interpolateOrbits(start, TEST_ORBIT, 0.5).azimuthRad).toBeCloseTo(4 * Math.PI - 0.1);
  });
});

describe('getInertiaTranslation', () => {
  it('starts at the release velocity', () => {
    expect(getInertiaTranslation([1000, -500], 1)).toEqual(matchCloseTo([1, -0.5]));
  });

  it('ends at under 1% of the release velocity', () => {
    const [endX] = getInertiaTranslation([1000, 0], INERTIA_DURATION_MS);
    const [previousX] = getInertiaTranslation([1000, 0], INERTIA_DURATION_MS - 1);
    expect(endX - previousX).toBeLessThan(0.01);
  });
});
