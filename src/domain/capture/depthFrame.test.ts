import { CONFIDENCE, unprojectFrame, type DepthFrame } from './depthFrame';

/** A level camera that faces north, 1 m east of, 2 m above and 3 m south of the origin. */
const CAMERA_TRANSFORM = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 1, 2, 3, 1];

/** Unprojects one pixel that is 50 px left of and 25 px above the principal point. */
function unprojectPixel(depthM: number, confidence: number) {
  const frame: DepthFrame = {
    timeS: 0,
    widthPx: 1,
    heightPx: 1,
    depthsM: Float32Array.of(depthM),
    confidences: Uint8Array.of(confidence),
    intrinsics: { fx: 100, fy: 100, cx: 50, cy: 25 },
    cameraTransform: CAMERA_TRANSFORM,
  };
  return [...unprojectFrame(frame).positions];
}

it('converts a pixel from ARKit axes to east, north and up', () => {
  expect(unprojectPixel(2, CONFIDENCE.high)).toEqual([1 - 1, -3 + 2, 2 + 0.5]);
});

it.each([
  ['low confidence', 4, CONFIDENCE.low],
  ['medium confidence at close range', 1.5, CONFIDENCE.medium],
  ['a depth beyond the range', 5.5, CONFIDENCE.high],
  ['a depth of 0', 0, CONFIDENCE.high],
  ['a depth of NaN', NaN, CONFIDENCE.high],
])('drops a sample with %s', (_, depthM, confidence) => {
  expect(unprojectPixel(depthM, confidence)).toEqual([]);
});

it('keeps a distant sample with medium confidence', () => {
  expect(unprojectPixel(4, CONFIDENCE.medium)).toHaveLength(3);
});
