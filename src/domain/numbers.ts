const MINUS_SIGN = '−';
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function convertToDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Parses typed text whose decimal separator is a point or a comma. Returns null otherwise. */
export function parseDecimal(text: string): number | null {
  const normalisedText = text.trim().replace(',', '.').replace(MINUS_SIGN, '-');
  return DECIMAL_PATTERN.test(normalisedText) ? Number(normalisedText) : null;
}

/** Formats `value` with thousands separators, such as "1,284.5". */
export function formatNumber(value: number, decimalCount = 0): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  const sign = value < 0 && Number(digits) > 0 ? MINUS_SIGN : '';
  return sign + digits.replace(/^\d+/, (integer) => integer.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatPercent(fraction: number): string {
  return `${formatNumber(fraction * 100)}%`;
}

export function inflectNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** Formats `count` with its noun, such as "1 tree" or "1,200 trees". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatNumber(count)} ${inflectNoun(count, singular, plural)}`;
}
