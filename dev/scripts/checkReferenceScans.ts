import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { mean } from 'd3-array';

import { compareWithReference, getAreaDiameterCm, type ReferenceScan } from './referenceScans';
import { measureScanFile, resolveArgumentPath } from './measureScanFile';

/** Area diameters in cm at 1.3 m from the R package ITSMe 2.0.0 with its default settings. */
const ITSME_DIAMETERS_CM: Record<string, number | undefined> = {
  'itsme_buttressed_tree_2_pc.txt': 48.4,
  'itsme_pc_tree_buttress.txt': 144,
  'adtree_Lille_2.xyz': 10.7,
};
const PEER_SECTION_HEIGHT_M = 1.3;
const MAX_SHARE_OF_PEER_ERROR = 0.5;

const [directoryArgument] = process.argv.slice(2);
if (!directoryArgument) {
  console.error('Usage: tsx dev/scripts/checkReferenceScans.ts DIRECTORY');
  process.exit(2);
}
const directory = resolveArgumentPath(directoryArgument);
const references: ReferenceScan[] = JSON.parse(
  readFileSync(join(directory, 'expected.json'), 'utf8'),
);
const errors: { own: number; peer: number }[] = [];
let missCount = 0;

// The server converts LAZ files, and its tests cover that.
for (const reference of references.filter(({ file }) => !file.endsWith('.laz'))) {
  const measured = measureScanFile(join(directory, reference.file));
  console.log(reference.file);
  for (const { name, actual, expected, isMet } of compareWithReference(measured, reference)) {
    console.log(
      `  ${isMet ? 'ok  ' : 'MISS'} ${name.padEnd(28)} ${actual.padEnd(14)} expected ${expected}`,
    );
    if (!isMet) missCount += 1;
  }

  const peerCm = ITSME_DIAMETERS_CM[reference.file];
  const section = reference.sections.find(({ heightM }) => heightM === PEER_SECTION_HEIGHT_M);
  if (!peerCm || !section) continue;
  const expectedCm = section.areaDiameterCm ?? section.girthDiameterCm;
  const stem = measured.sections.find(({ heightM }) => heightM === section.heightM)?.stems[0];
  const ownCm = stem ? getAreaDiameterCm(stem.outline) : 0;
  errors.push({ own: Math.abs(ownCm / expectedCm - 1), peer: Math.abs(peerCm / expectedCm - 1) });
}

const ownError = mean(errors, ({ own }) => own) ?? 0;
const peerError = mean(errors, ({ peer }) => peer) ?? 0;
if (ownError > MAX_SHARE_OF_PEER_ERROR * peerError) missCount += 1;
console.log(
  `Mean area diameter error on ${errors.length} scans: ` +
    `${(100 * ownError).toFixed(1)}% (ITSMe ${(100 * peerError).toFixed(1)}%). Misses: ${missCount}.`,
);
process.exitCode = missCount > 0 ? 1 : 0;
