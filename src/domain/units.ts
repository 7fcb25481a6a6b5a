import { formatNumber } from './numbers';
import type { UnitSystem } from './records';

export interface Unit {
  symbol: string;
  /** The size of this unit in the quantity's stored unit. */
  storedValuePerUnit: number;
  decimalCount: number;
}

export const CM_PER_METRE = 100;
export const CM_PER_INCH = 2.54;
export const METRES_PER_FOOT = 0.3048;
const METRES_PER_INCH = 0.0254;
export const METRES_PER_YARD = 0.9144;
const METRES_PER_MILE = 1609.344;
const NEWTONS_PER_POUND_FORCE = 4.4482216152605;

function defineUnit(symbol: string, storedValuePerUnit: number, decimalCount: number): Unit {
  return { symbol, storedValuePerUnit, decimalCount };
}

const UNITS = {
  /** Stored in m. */
  length: { metric: defineUnit('m', 1, 1), imperial: defineUnit('ft', METRES_PER_FOOT, 1) },
  /** Stored in m. */
  longDistance: {
    metric: defineUnit('km', 1000, 1),
    imperial: defineUnit('mi', METRES_PER_MILE, 1),
  },
  /** Stored in cm. Also used for girth, bark and wall thickness. */
  diameter: { metric: defineUnit('cm', 1, 0), imperial: defineUnit('in', CM_PER_INCH, 1) },
  /** Stored in m/s. */
  windSpeed: {
    metric: defineUnit('m/s', 1, 0),
    imperial: defineUnit('mph', METRES_PER_MILE / 3600, 0),
  },
  /** Stored in m/s. */
  soundVelocity: {
    metric: defineUnit('m/s', 1, 0),
    imperial: defineUnit('ft/s', METRES_PER_FOOT, 0),
  },
  /** Stored in m². */
  crownArea: {
    metric: defineUnit('m²', 1, 1),
    imperial: defineUnit('ft²', METRES_PER_FOOT ** 2, 0),
  },
  /** Stored in m². */
  sectionArea: {
    metric: defineUnit('m²', 1, 3),
    imperial: defineUnit('in²', METRES_PER_INCH ** 2, 0),
  },
  /** Stored in m³. */
  sectionModulus: {
    metric: defineUnit('m³', 1, 4),
    imperial: defineUnit('in³', METRES_PER_INCH ** 3, 0),
  },
  /** Stored in MPa. */
  strength: {
    metric: defineUnit('MPa', 1, 1),
    imperial: defineUnit('psi', NEWTONS_PER_POUND_FORCE / METRES_PER_INCH ** 2 / 1e6, 0),
  },
  /** Stored in N. */
  force: {
    metric: defineUnit('kN', 1000, 1),
    imperial: defineUnit('lbf', NEWTONS_PER_POUND_FORCE, 0),
  },
  /** Stored in N·m. */
  moment: {
    metric: defineUnit('kN·m', 1000, 0),
    imperial: defineUnit('kip·ft', 1000 * NEWTONS_PER_POUND_FORCE * METRES_PER_FOOT, 0),
  },
} satisfies Record<string, Record<UnitSystem, Unit>>;

export type Quantity = keyof typeof UNITS;

/** Converts and formats stored values for one unit system. */
export interface UnitFormatter {
  system: UnitSystem;
  getUnit(quantity: Quantity): Unit;
  convertToDisplay(quantity: Quantity, storedValue: number): number;
  convertToStored(quantity: Quantity, displayValue: number): number;
  /** Returns the number alone, such as "24.6". */
  formatValue(quantity: Quantity, storedValue: number, decimalCount?: number): string;
  /** Returns the number and its symbol, such as "24.6 m". */
  formatQuantity(quantity: Quantity, storedValue: number, decimalCount?: number): string;
}

const MAX_DECIMAL_COUNT = 6;

/** Returns the unit's decimal count, or more where `displayValue` would otherwise read as 0. */
function getDecimalCount(unit: Unit, displayValue: number): number {
  const firstDigitPosition = -Math.floor(Math.log10(Math.abs(displayValue)));
  if (firstDigitPosition > MAX_DECIMAL_COUNT) return unit.decimalCount;
  return Math.max(unit.decimalCount, firstDigitPosition);
}

function createUnitFormatter(system: UnitSystem): UnitFormatter {
  const getUnit = (quantity: Quantity): Unit => UNITS[quantity][system];
  const convertToDisplay = (quantity: Quantity, storedValue: number): number =>
    storedValue / getUnit(quantity).storedValuePerUnit;

  function formatValue(quantity: Quantity, storedValue: number, decimalCount?: number): string {
    const value = convertToDisplay(quantity, storedValue);
    return formatNumber(value, decimalCount ?? getDecimalCount(getUnit(quantity), value));
  }

  return {
    system,
    getUnit,
    convertToDisplay,
    convertToStored: (quantity, displayValue) =>
      displayValue * getUnit(quantity).storedValuePerUnit,
    formatValue,
    formatQuantity: (quantity, storedValue, decimalCount) =>
      `${formatValue(quantity, storedValue, decimalCount)} ${getUnit(quantity).symbol}`,
  };
}

export const UNIT_FORMATTERS: Record<UnitSystem, UnitFormatter> = {
  metric: createUnitFormatter('metric'),
  imperial: createUnitFormatter('imperial'),
};

const UNIT_SYMBOLS = new Set([
  ...Object.values(UNITS).flatMap(({ metric, imperial }) => [metric.symbol, imperial.symbol]),
  ...['mm', 'kg', 'N', 'Pa', 'hPa', '°C', '°F', 's', 'min', 'kB', 'MB', 'GB'],
]);
const SPACE_BEFORE_UNIT = new RegExp(`(\\d) (?=(?:${[...UNIT_SYMBOLS].join('|')})(?!\\w))`, 'g');

/** Puts a no-break space between each number in `text` and its unit symbol. For display only. */
export function joinUnitsToNumbers(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT, '$1\u00A0');
}
