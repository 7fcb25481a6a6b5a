import { measureScanFile, resolveArgumentPath } from './measureScanFile';

function createReport(file: string): object {
  const { pointCount, crown, dbhCm, sections } = measureScanFile(resolveArgumentPath(file));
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

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s scan:measure -- FILE...');
  process.exitCode = 2;
}
for (const file of files) {
  try {
    console.log(JSON.stringify(createReport(file)));
  } catch (error) {
    console.log(JSON.stringify({ file, error: error instanceof Error ? error.message : error }));
    process.exitCode = 1;
  }
}
