import { rotateOrbit } from '@/domain/viewer/orbit';
import { TEST_ORBIT } from '@/domain/viewer/testing/camera';

import { createOrbitCamera } from './orbitCamera';

const DISTANT_ORBIT = { ...TEST_ORBIT, distanceM: 50 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('with motion', () => {
  const createCamera = () => createOrbitCamera(TEST_ORBIT, { isMotionReduced: false });

  it('ends an animation at the requested orbit', () => {
    const camera = createCamera();
    camera.animateTo(DISTANT_ORBIT);
    jest.runAllTimers();
    expect(camera.orbitStore.getState()).toEqual(DISTANT_ORBIT);
  });

  it('keeps rotating after a fling', () => {
    const camera = createCamera();
    camera.startInertia([800, 0], rotateOrbit);
    jest.runAllTimers();
    expect(camera.orbitStore.getState().azimuthRad).toBeGreaterThan(1);
  });

  it('stays where it is after stopAnimation', () => {
    const camera = createCamera();
    camera.startInertia([800, 0], rotateOrbit);
    jest.advanceTimersByTime(100);
    const orbit = camera.orbitStore.getState();
    camera.stopAnimation();
    jest.runAllTimers();
    expect(camera.orbitStore.getState()).toBe(orbit);
  });
});

describe('with reduced motion', () => {
  const createCamera = () => createOrbitCamera(TEST_ORBIT, { isMotionReduced: true });

  it('jumps to the requested orbit', () => {
    const camera = createCamera();
    camera.animateTo(DISTANT_ORBIT);
    expect(camera.orbitStore.getState()).toEqual(DISTANT_ORBIT);
  });

  it('ignores a fling', () => {
    const camera = createCamera();
    camera.startInertia([800, 0], rotateOrbit);
    jest.runAllTimers();
    expect(camera.orbitStore.getState()).toEqual(TEST_ORBIT);
  });
});
