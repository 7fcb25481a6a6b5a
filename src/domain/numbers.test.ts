import { formatCount, formatNumber, parseDecimal } from './numbers';

describe('parseDecimal', () => {
  it.each([
    ['24.6', 24.6],
    ['24,6', 24.6],
    [' 7 ', 7],
    ['.5', 0.5],
    ['12.', 12],
    ['-3,25', -3.25],
  ])('parses %p as %p', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', '-', '1.2.3', '1,200.5', '12 m', '1e3', '0x10'])('returns null for %p', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});

describe('formatNumber', () => {
  it('groups the thousands of the integer part only', () => {
    expect(formatNumber(1234567.8912, 4)).toBe('1,234,567.8912');
  });

  it('writes a negative value with the minus sign', () => {
    expect(formatNumber(-0.26, 2)).toBe('−0.26');
  });

  it('omits the sign of a negative value that rounds to zero', () => {
    expect(formatNumber(-0.004, 1)).toBe('0.0');
  });
});

describe('formatCount', () => {
  it.each([
    [1, '1 tree'],
    [1200, '1,200 trees'],
  ])('formats %p as %p', (count, expected) => {
    expect(formatCount(count, 'tree')).toBe(expected);
  });
});
