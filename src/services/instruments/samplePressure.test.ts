import { samplePressure } from './samplePressure';

async function sampleValues(pressuresHpa: number[]) {
  const result = samplePressure(
    (listener) => {
      pressuresHpa.forEach((pressureHpa) => listener({ pressureHpa }));
      return () => {};
    },
    new AbortController().signal,
    () => {},
  );
  await jest.advanceTimersByTimeAsync(5000);
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('returns the median, which ignores a gust', async () => {
  expect(await sampleValues([1013.2, 1013.9, 1013.25])).toEqual({ pressureHpa: 1013.25 });
});

it('returns null when the sensor is silent', async () => {
  expect(await sampleValues([])).toBeNull();
});
