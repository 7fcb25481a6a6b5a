import {
  addReadings,
  createShot,
  getPosition,
  getStages,
  TEST_LASER,
} from '@/domain/instruments/testing/sessions';
import { TEST_TIMESTAMP } from '@/testing/records';

import { createPhoneEquipment, type Equipment, pairWithPhoneAngle } from './equipment';
import {
  chooseMethod,
  createSession,
  listObservations,
  receiveReading,
  redoStep,
  swapLastSteps,
  WHOLE_TREE_MEASURANDS,
} from './session';
import { resolveStages, type RoutineSession } from './stages';

const BASE = createShot(30, -2);
const TOP = createShot(30, 18);
const CROWN_BASE = createShot(30, 4);
const EDGES = [createShot(30, 9, 345), createShot(30, 9, 15)];
const WHOLE_TREE = createSession(WHOLE_TREE_MEASURANDS);

const getValues = (session: RoutineSession) =>
  getStages(session).map(({ estimate }) => estimate?.value);

describe('a whole-tree session', () => {
  it('reuses the base shot for the crown base', () => {
    expect(getPosition(addReadings(WHOLE_TREE, BASE, TOP))?.step.target).toBe('crownBase');
  });

  it('takes no reading after its seventh', () => {
    const session = addReadings(WHOLE_TREE, BASE, TOP, CROWN_BASE, ...EDGES, ...EDGES);

    expect(getPosition(session)).toBeNull();
  });

  it('updates height and crown base when the base shot is redone', () => {
    const session = addReadings(WHOLE_TREE, BASE, TOP, CROWN_BASE);

    const redone = addReadings(
      redoStep(session, getStages(session)[0].steps[0]),
      createShot(30, -3),
    );

    expect(getValues(redone).slice(0, 2)).toEqual([expect.closeTo(21), expect.closeTo(7)]);
  });

  it('returns to the first step without a reading after a redo', () => {
    const session = addReadings(WHOLE_TREE, BASE, TOP, CROWN_BASE);

    const redone = addReadings(redoStep(session, getStages(session)[0].steps[1]), TOP);

    expect(getPosition(redone)?.step.target).toBe('firstEdge');
  });

  it('starts the second crown width with the method of the first', () => {
    const session = chooseMethod(WHOLE_TREE, 'crownWidthXM', 'edgeSum');

    expect(getStages(session)[3].routine.method).toBe('edgeSum');
  });

  it('keeps a measured crown base when the height method changes', () => {
    const session = addReadings(WHOLE_TREE, BASE, TOP, CROWN_BASE);

    expect(getValues(chooseMethod(session, 'heightM', 'tangent'))[1]).toBeCloseTo(6);
  });
});

it('stays on its step after a refused reading', () => {
  const session = addReadings(createSession(['heightM']), BASE, { inclinationDeg: 40 });

  expect(session.rejection).toBe('noDistance');
  expect(getValues(session)).toEqual([undefined]);
});

describe('compass edges', () => {
  const shootEdges = (...azimuthsDeg: number[]) =>
    addReadings(
      createSession(['crownWidthXM']),
      ...azimuthsDeg.map((azimuthDeg) => createShot(15, 9, azimuthDeg)),
    );

  it.each([
    { firstDeg: 338, secondDeg: 22, expected: null },
    { firstDeg: 337, secondDeg: 23, expected: 'tooClose' },
    { firstDeg: 270, secondDeg: 90, expected: 'tooClose' },
  ])('at $firstDeg° and $secondDeg° give the rejection $expected', (testCase) => {
    expect(shootEdges(testCase.firstDeg, testCase.secondDeg).rejection).toBe(testCase.expected);
  });

  it('are both discarded when they are shot from too close', () => {
    expect(listObservations(shootEdges(330, 30))).toEqual([]);
  });
});

it('refuses the 31st reading of a step', () => {
  const session = addReadings(createSession(['heightM']), BASE, ...Array(31).fill(TOP));

  expect(session.rejection).toBe('tooManyReadings');
});

it('refuses a pressure from a sensor other than the one that read the base', () => {
  const barometric = chooseMethod(createSession(['heightM']), 'heightM', 'barometric');
  const started = addReadings(barometric, { pressureHpa: 1013.25 });

  const session = receiveReading(started, createPhoneEquipment(['pressure']), {
    reading: { pressureHpa: 1011.85 },
    inputMode: 'barometer',
    takenAt: TEST_TIMESTAMP,
  });

  expect(session.rejection).toBe('differentSensor');
});

it('swapLastSteps corrects a top that was shot before the base', () => {
  const session = addReadings(createSession(['heightM']), TOP, BASE);

  expect(getValues(swapLastSteps(session, getStages(session)[0]))).toEqual([expect.closeTo(20)]);
});

describe('resolveStages', () => {
  const laserWithoutCompass: Equipment = {
    ...TEST_LASER,
    capabilities: ['distance', 'inclination'],
  };
  const pairedLaser = pairWithPhoneAngle({ ...TEST_LASER, capabilities: ['distance'] });
  const phone = createPhoneEquipment(['inclination', 'pressure']);

  it.each([
    [
      'a laser without a compass',
      laserWithoutCompass,
      'crownWidthXM',
      ['edgeDifference', 'edgeSum'],
    ],
    ['a distance-only laser with the phone', pairedLaser, 'heightM', ['sine', 'tangent']],
    ['the phone', phone, 'heightM', ['tangent', 'barometric']],
  ] as const)('offers only what %s can do', (_description, equipment, measurand, expected) => {
    const [stage] = resolveStages(createSession([measurand]), equipment);

    expect(stage.offeredRoutines.map(({ method }) => method)).toEqual(expected);
  });

  it('falls back to typed readings for a measurand that the equipment cannot measure', () => {
    expect(resolveStages(createSession(['crownWidthXM']), phone)[0].equipment.kind).toBe('typed');
  });

  it('keeps a finished result after the equipment changes', () => {
    const session = addReadings(WHOLE_TREE, BASE, TOP);

    expect(resolveStages(session, phone)[0].estimate?.value).toBeCloseTo(20);
  });
});
