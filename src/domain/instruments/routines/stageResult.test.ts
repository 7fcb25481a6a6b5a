import {
  addReadings,
  createShot,
  getStages,
  runRoutine,
  TEST_LASER,
} from '@/domain/instruments/testing/sessions';
import { createTestAssessment, TEST_TIMESTAMP } from '@/testing/records';

import { createSession, receiveReading, WHOLE_TREE_MEASURANDS } from './session';
import { computeRepeatValues, createStageMeasurement, reviewStages } from './stageResult';

const BASE = createShot(20, -1.6);
const TOP = createShot(20, 18.4);
const UNCONFIRMED_BASE = { ...BASE, isUnitUnconfirmed: true } as const;
const IDENTITY = { id: 'measurement-1', measuredAt: TEST_TIMESTAMP };

it('stores the source, instrument, method, raw shots, time and uncertainty', () => {
  expect(createStageMeasurement(runRoutine('heightM', 'sine', BASE, TOP), IDENTITY)).toMatchObject({
    kind: 'height',
    value: 20,
    uncertainty: 0.24,
    source: 'rangefinder',
    method: 'sine',
    instrumentName: 'Test laser',
    measuredAt: TEST_TIMESTAMP,
    shots: [
      { target: 'base', slopeDistanceM: BASE.slopeDistanceM },
      { target: 'top', inclinationDeg: TOP.inclinationDeg },
    ],
  });
});

it("tags a hypsometer's own height as an altimeter's", () => {
  const stage = runRoutine('heightM', 'direct', { heightM: 20 });

  expect(createStageMeasurement(stage, IDENTITY).source).toBe('altimeter');
});

it('computes the height that each repeated shot gives alone', () => {
  const stage = runRoutine('heightM', 'sine', BASE, TOP, createShot(20, 17.4));

  expect(computeRepeatValues(stage, stage.steps[1])).toEqual([
    expect.closeTo(20),
    expect.closeTo(19),
  ]);
});

it.each([
  [undefined, 'heightM', [BASE, TOP]],
  ['belowBase', 'heightM', [TOP, BASE]],
  ['outOfRange', 'heightM', [TOP, TOP]],
  [undefined, 'heightM', [BASE, TOP, BASE]],
  ['scatteredReadings', 'crownBaseM', [BASE, createShot(20, 4), BASE]],
  ['distantTop', 'heightM', [BASE, createShot(10, 9)]],
  ['aboveTop', 'crownBaseM', [BASE, TOP]],
  ['smallCrown', 'crownBaseM', [BASE, createShot(20, 13)]],
  ['unconfirmedUnit', 'heightM', [BASE, { ...TOP, isUnitUnconfirmed: true }]],
] as const)('finds the doubt %s for %s on a tree of 15 m', (expected, measurand, shots) => {
  const stage = runRoutine(measurand, 'sine', ...shots);

  const { doubts } = reviewStages([stage], createTestAssessment({ heightM: 15 }));

  expect(doubts[0]?.doubt).toBe(expected);
});

it('doubts a distant top whose unit is also unconfirmed', () => {
  const stage = runRoutine('heightM', 'sine', UNCONFIRMED_BASE, createShot(10, 9));

  expect(reviewStages([stage], createTestAssessment()).doubts).toMatchObject([
    { doubt: 'unconfirmedUnit' },
    { doubt: 'distantTop' },
  ]);
});

it('doubts an unconfirmed unit once for all stages', () => {
  const shots = [UNCONFIRMED_BASE, TOP, createShot(20, 4)];
  const stages = getStages(addReadings(createSession(WHOLE_TREE_MEASURANDS), ...shots));

  expect(reviewStages(stages, createTestAssessment()).doubts).toHaveLength(1);
});

it('doubts a crown width from two shots at the same edge', () => {
  const stage = runRoutine(
    'crownWidthXM',
    'edgeShots',
    createShot(20, 9, 10),
    createShot(20, 9, 12),
  );

  expect(reviewStages([stage], createTestAssessment()).doubts[0].doubt).toBe('smallCrown');
});

it.each([
  { inputMode: 'typed', baseRiseM: 1.6, expected: ['baseAboveEye'] },
  { inputMode: 'typed', baseRiseM: -1.6, expected: [] },
  { inputMode: 'laser', baseRiseM: 1.6, expected: [] },
] as const)('finds $expected for a $inputMode base at $baseRiseM m', (testCase) => {
  const started = receiveReading(createSession(WHOLE_TREE_MEASURANDS), TEST_LASER, {
    reading: createShot(20, testCase.baseRiseM),
    inputMode: testCase.inputMode,
    takenAt: TEST_TIMESTAMP,
  });
  const stages = getStages(addReadings(started, TOP, createShot(20, 4)));

  const { doubts } = reviewStages(stages, createTestAssessment());

  expect(doubts.map(({ doubt }) => doubt)).toEqual(testCase.expected);
});

it('does not count a top below the base as usable', () => {
  const stage = runRoutine('heightM', 'sine', TOP, BASE);

  expect(reviewStages([stage], createTestAssessment()).usableStages).toEqual([]);
});
