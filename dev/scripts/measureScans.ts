import { parseArgs } from 'node:util';

import { SCAN_UNITS, type ScanUnit } from '@/domain/pointCloud/normalise/orientation';

import { measureScanFile, resolveArgumentPath } from './measureScanFile';

function createReport(file: string, givenUnit?: ScanUnit): object {
  const { pointCount, crown, dbhCm, sections, unit, isUnitAssumed, mayBeInverted } =
    measureScanFile(resolveArgumentPath(file), givenUnit);
  if (isUnitAssumed) console.error(`${file} states no unit: assuming --unit ${unit}`);
  if (mayBeInverted) console.error(`${file} may be upside down: its stem widens upward`);
  return {
    file,
    pointCount,
    heightM: crown?.heightM ?? null,
    crownBaseM: crown?.crownBaseM ?? null,
    crownWidthXM: crown?.crownWidthXM ?? null,
    crownWidthYM: crown?.crownWidthYM ?? null,
    dbhCm,
    crossSections: sections.map(({ heightM, stems }) => ({
      heightM,
      outline: stems[0]?.outline ?? null,
    })),
  };
}

const { values, positionals: files } = parseArgs({
  options: { unit: { type: 'string' } },
  allowPositionals: true,
});
const unitOption = SCAN_UNITS.find((unit) => unit === values.unit);
if (files.length === 0 || unitOption !== values.unit) {
  console.error(`Usage: npm run -s scan:measure -- [--unit ${SCAN_UNITS.join('|')}] FILE...`);
  process.exit(2);
}
for (const file of files) {
  try {
    console.log(JSON.stringify(createReport(file, unitOption)));
  } catch (error) {
    console.log(JSON.stringify({ file, error: error instanceof Error ? error.message : error }));
    process.exitCode = 1;
  }
}
