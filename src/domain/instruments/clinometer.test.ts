import {
  appendSample,
  computeInclinationDeg,
  computeZeroOffsetDeg,
  isSteadyAt,
  summariseSamples,
} from './clinometer';

const createSamples = (anglesDeg: number[]) =>
  anglesDeg.map((inclinationDeg, index) => ({ inclinationDeg, timeMs: index * 100 }));

it.each([
  { pose: 'upright', axis: 'camera', gravity: [0, -9.8, 0], expectedDeg: 0 },
  { pose: 'face up', axis: 'camera', gravity: [0, 0, -9.8], expectedDeg: -90 },
  { pose: 'tilted overhead', axis: 'camera', gravity: [0, -6.9, 6.9], expectedDeg: 45 },
  { pose: 'tilted overhead sideways', axis: 'camera', gravity: [6.9, 0, 6.9], expectedDeg: 45 },
  { pose: 'face up', axis: 'edge', gravity: [0, 0, -9.8], expectedDeg: 0 },
  { pose: 'upright', axis: 'edge', gravity: [0, -9.8, 0], expectedDeg: 90 },
] as const)('returns $expectedDeg° along the $axis of a phone $pose', (testCase) => {
  const [x, y, z] = testCase.gravity;

  expect(computeInclinationDeg({ x, y, z }, testCase.axis)).toBeCloseTo(testCase.expectedDeg);
});

it('averages steady samples', () => {
  expect(summariseSamples(createSamples([39.9, 40, 40.1]))).toMatchObject({
    inclinationDeg: expect.closeTo(40),
    isSteady: true,
  });
});

it.each([
  ['scattered samples', [38, 40, 42]],
  ['too few samples', [40, 40]],
])('is not steady with %s', (_description, anglesDeg) => {
  expect(summariseSamples(createSamples(anglesDeg))?.isSteady).toBe(false);
});

it.each([
  { timeMs: 300, expected: true },
  { timeMs: 1000, expected: false },
])('returns $expected from isSteadyAt $timeMs ms if the samples end at 200 ms', (testCase) => {
  const reading = summariseSamples(createSamples([40, 40, 40]))!;

  expect(isSteadyAt(reading, testCase.timeMs)).toBe(testCase.expected);
});

it('drops samples that are older than the averaging window', () => {
  const sample = { inclinationDeg: 40, timeMs: 2000 };

  expect(appendSample(createSamples([10, 10]), sample)).toEqual([sample]);
});

it('finds the zero offset from reciprocal sights', () => {
  expect(computeZeroOffsetDeg(6.2, -3.8)).toBeCloseTo(1.2);
});

it('refuses a zero offset from two sights in the same direction', () => {
  expect(computeZeroOffsetDeg(30, 30)).toBeNull();
});
