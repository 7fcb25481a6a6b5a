import { describeInterval } from './describeInterval';

it.each([
  ['2025-03-12T16:00:00', 'same day'],
  ['2025-03-13T08:00:00', '1 day apart'],
  ['2027-01-09T10:00:00', '22 months apart'],
  ['2031-02-01T10:00:00', '6 years apart'],
])('describes the interval from 12 March 2025 to %s as %p', (timestamp, expected) => {
  expect(describeInterval('2025-03-12T10:00:00', timestamp)).toBe(expected);
});
