import type { CsvColumn } from '@/domain/csv/formatCsv';
import type { Quantity, UnitFormatter } from '@/domain/units';

const SIGNIFICANT_DIGIT_COUNT = 6;

type NumberGetter<Row> = (row: Row) => number | null | undefined;
type QuantityColumnFactory<Row> = (
  name: string,
  quantity: Quantity,
  getStoredValue: NumberGetter<Row>,
) => CsvColumn<Row>;

function createScaledColumn<Row>(
  header: string,
  divisor: number,
  getNumber: NumberGetter<Row>,
): CsvColumn<Row> {
  return {
    header,
    getValue(row) {
      const value = getNumber(row) ?? null;
      return value === null ? null : Number((value / divisor).toPrecision(SIGNIFICANT_DIGIT_COUNT));
    },
  };
}

/** Turns a symbol such as "kN·m" or "m²" into "kn_m" or "m2". */
function formatUnitSuffix(symbol: string): string {
  return symbol.normalize('NFKC').toLowerCase().replace(/\W/g, '_');
}

/** The columns hold values in the user's units, and their headers end in the unit. */
export function createQuantityColumnFactory<Row>(units: UnitFormatter): QuantityColumnFactory<Row> {
  return (name, quantity, getStoredValue) => {
    const { symbol, storedValuePerUnit } = units.getUnit(quantity);
    const header = `${name}_${formatUnitSuffix(symbol)}`;
    return createScaledColumn(header, storedValuePerUnit, getStoredValue);
  };
}

export function createPercentColumn<Row>(
  name: string,
  getFraction: NumberGetter<Row>,
): CsvColumn<Row> {
  return createScaledColumn(`${name}_percent`, 1 / 100, getFraction);
}
