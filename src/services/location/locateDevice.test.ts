import { createSimulatedLocation, SIMULATED_FIX } from '@dev/standIns/location/simulatedLocation';

import { locateDevice } from './locateDevice';

afterEach(() => jest.useRealTimers());

it('returns the position with its accuracy', async () => {
  expect(await locateDevice(createSimulatedLocation())).toEqual({
    fix: SIMULATED_FIX,
    problem: null,
  });
});

it.each(['denied', 'servicesOff', 'noFix'] as const)('reports %s', async (problem) => {
  const location = createSimulatedLocation(() => problem);
  expect(await locateDevice(location)).toEqual({ fix: null, problem });
});

it('reports noFix after a timeout of 20 s', async () => {
  jest.useFakeTimers();
  const location = { ...createSimulatedLocation(), getFix: () => new Promise<never>(() => {}) };
  const outcome = locateDevice(location);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await outcome).toEqual({ fix: null, problem: 'noFix' });
});
