import {
  addReadings,
  createShot,
  getStages,
  runRoutine,
} from '@/domain/instruments/testing/sessions';

import { createSession, focusStep } from './session';

describe('sine height', () => {
  it.each([
    { ground: 'level', baseRiseM: -1.6 },
    { ground: 'rising', baseRiseM: 4 },
    { ground: 'falling so far that the top is below the eye', baseRiseM: -23 },
  ])('is 20 m for a 20 m tree on $ground ground', ({ baseRiseM }) => {
    const shots = [createShot(30, baseRiseM), createShot(27, baseRiseM + 20)];

    expect(runRoutine('heightM', 'sine', ...shots).estimate.value).toBeCloseTo(20);
  });

  it('is uncertain by 0.24 m for a 20 m tree at 20 m, given 0.3 m and 0.25°', () => {
    const stage = runRoutine('heightM', 'sine', createShot(20, -1.6), createShot(20, 18.4));

    expect(stage.estimate.uncertainty).toBeCloseTo(0.24);
  });

  it.each([
    { measurand: 'heightM', rule: 'highest', expectedM: 12 },
    { measurand: 'crownBaseM', rule: 'median', expectedM: 10 },
  ] as const)('takes the $rule of repeated shots for $measurand', ({ measurand, expectedM }) => {
    const shots = [0, 9, 12, 10].map((riseM) => createShot(30, riseM));

    expect(runRoutine(measurand, 'sine', ...shots).estimate.value).toBeCloseTo(expectedM);
  });
});

describe('tangent height', () => {
  it('matches the TruPulse 200 manual, where 16 ft, −19.1° and 32.4° give 15.7 ft', () => {
    const readings = [
      { horizontalDistanceM: 4.8768 },
      { inclinationDeg: -19.1 },
      { inclinationDeg: 32.4 },
    ];

    expect(runRoutine('heightM', 'tangent', ...readings).estimate.value).toBeCloseTo(4.785);
  });

  it('is uncertain by 0.35 m for a 20 m tree at 20 m, given 0.3 m and 0.25°', () => {
    const shots = [0, -1.6, 18.4].map((riseM) => createShot(20, riseM));

    expect(runRoutine('heightM', 'tangent', ...shots).estimate.uncertainty).toBeCloseTo(0.35);
  });
});

describe('hypsometer height', () => {
  it('uses the height field and not the vector beside it', () => {
    const reading = { slopeDistanceM: 3, inclinationDeg: 16.2, heightM: 2.3 };

    expect(runRoutine('heightM', 'direct', reading).estimate.value).toBe(2.3);
  });

  it('is as uncertain as the scatter of its readings', () => {
    const readings = [18, 20, 22].map((heightM) => ({ heightM }));

    expect(runRoutine('heightM', 'direct', ...readings).estimate.uncertainty).toBe(2);
  });
});

describe('barometric height', () => {
  const pressuresHpa = [1013.25, 1010.85, 1013.25];

  it('is 20 m between 1013.25 and 1010.85 hPa at the assumed 15 °C', () => {
    const readings = pressuresHpa.map((pressureHpa, timeMin) => ({ pressureHpa, timeMin }));

    expect(runRoutine('heightM', 'barometric', ...readings).estimate.value).toBeCloseTo(20);
  });

  it('is 3.5% greater at a measured 25 °C', () => {
    const readings = pressuresHpa.map((pressureHpa, timeMin) => ({
      pressureHpa,
      timeMin,
      temperatureC: 25,
    }));

    expect(runRoutine('heightM', 'barometric', ...readings).estimate.value).toBeCloseTo(20.7);
  });

  it('cancels a drift of 0.03 hPa a minute with unequal intervals', () => {
    const readings = [0, 25, 30].map((timeMin, index) => ({
      pressureHpa: pressuresHpa[index] + 0.03 * timeMin,
      timeMin,
    }));

    expect(runRoutine('heightM', 'barometric', ...readings).estimate.value).toBeCloseTo(20, 1);
  });

  it('does not extrapolate the noise of a first reading that was redone last', () => {
    const readings = [
      { pressureHpa: 1013.28, timeMin: 10.2 },
      { pressureHpa: 1010.85, timeMin: 5 },
      { pressureHpa: 1013.25, timeMin: 10 },
    ];

    expect(runRoutine('heightM', 'barometric', ...readings).estimate.value).toBeCloseTo(20, 1);
  });
});

describe('crown width', () => {
  it.each([
    { method: 'edgeShots', shots: [createShot(23, 9, 45), createShot(36, 2, 45)], expectedM: 13 },
    { method: 'edgeSum', shots: [createShot(7, 10), createShot(9, 6)], expectedM: 16 },
    { method: 'edgeDifference', shots: [createShot(23, 10), createShot(37, 6)], expectedM: 14 },
  ] as const)('is $expectedM m by $method', ({ method, shots, expectedM }) => {
    expect(runRoutine('crownWidthXM', method, ...shots).estimate.value).toBeCloseTo(expectedM);
  });

  it('is the diameter of a round crown whose visible edges are shot by compass', () => {
    // From 25 m the tangents to a radius of 7 m are 24 m long, at asin(7 / 25) = 16.26°.
    const shots = [createShot(24, 9, 343.74), createShot(24, 6, 16.26)];

    expect(runRoutine('crownWidthXM', 'edgeShots', ...shots).estimate.value).toBeCloseTo(14);
  });

  it('takes the median of azimuths on either side of north', () => {
    const shots = [createShot(23, 0, 359), createShot(36, 0, 0)];
    const finished = addReadings(createSession(['crownWidthXM']), ...shots);
    const firstEdge = getStages(finished)[0].steps[0];

    const repeated = addReadings(focusStep(finished, firstEdge), createShot(23, 0, 1));

    expect(getStages(repeated)[0].estimate?.value).toBeCloseTo(13);
  });
});

it.each([
  { reading: createShot(12, 5), expectedM: 12 },
  { reading: { slopeDistanceM: 13 }, expectedM: 13 },
])('reduces the plain distance $reading to $expectedM m', ({ reading, expectedM }) => {
  expect(runRoutine('distance', 'direct', reading).estimate.value).toBeCloseTo(expectedM);
});
