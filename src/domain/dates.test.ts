import { joinDateParts } from './dates';

it('joinDateParts replaces only the spaces inside a date', () => {
  expect(joinDateParts('3 readings from 9 Jan 2027, 14:05')).toBe(
    '3 readings from 9\u00A0Jan\u00A02027, 14:05',
  );
});
