import { createProjection, getCameraPose } from './projection';
import { matchCloseTo, TEST_ORBIT, TEST_VIEWPORT } from './testing/camera';

const project = createProjection(TEST_ORBIT, TEST_VIEWPORT);

it('projects the target to the centre of the uncovered viewport', () => {
  expect(project([0, 0, 1])).toEqual(matchCloseTo([200, 350]));
});

it('projects a position 21° above the view axis half a viewport above the target', () => {
  const riseM = 5 * Math.tan((21 * Math.PI) / 180);
  expect(project([0, 0, 1 + riseM])).toEqual(matchCloseTo([200, 350 - 400]));
});

it('returns null for a position behind the camera', () => {
  expect(project([0, -6, 1])).toBeNull();
});

it('positions the camera west of the target when it faces east', () => {
  const { position } = getCameraPose({ ...TEST_ORBIT, azimuthRad: Math.PI / 2 });
  expect(position).toEqual(matchCloseTo([-5, 0, 1]));
});

it('has north up and east to the right when looking straight down', () => {
  expect(getCameraPose({ ...TEST_ORBIT, elevationRad: Math.PI / 2 })).toMatchObject({
    up: matchCloseTo([0, 1, 0]),
    right: matchCloseTo([1, 0, 0]),
  });
});
