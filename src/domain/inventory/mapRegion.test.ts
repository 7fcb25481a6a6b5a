import { fitRegion, getRegionZoom, isInsideRegion, widenRegion } from './mapRegion';

const LEICESTER = { lat: 52.6447, lon: -1.1339 };
const EDINBURGH = { lat: 55.9533, lon: -3.1883 };

it('fits a region around every position', () => {
  const region = fitRegion([LEICESTER, EDINBURGH]);
  expect([LEICESTER, EDINBURGH].every((city) => isInsideRegion(city, region))).toBe(true);
});

it('shows the surroundings of a single position', () => {
  const region = fitRegion([LEICESTER]);
  expect(isInsideRegion({ lat: 52.645, lon: -1.134 }, region)).toBe(true);
  expect(isInsideRegion({ lat: 52.66, lon: -1.134 }, region)).toBe(false);
});

it('shows Great Britain when there is no position', () => {
  expect(isInsideRegion(EDINBURGH, fitRegion([]))).toBe(true);
});

it('gives zoom 1 when the whole world is 512 px wide', () => {
  expect(getRegionZoom({ lat: 0, lon: 0, latSpanDeg: 170, lonSpanDeg: 360 }, 512)).toBe(1);
});

it('widens a narrow region at 60° to twice its latitude span on a square map', () => {
  const region = widenRegion({ lat: 60, lon: 0, latSpanDeg: 1, lonSpanDeg: 0.002 }, 1);
  expect(region.lonSpanDeg).toBeCloseTo(2, 10);
});
