import type { ScanUnit } from '@/domain/pointCloud/normalise/orientation';

import { decodeAscii } from './ascii';
import { parseUnitName, type StatedUnits } from './statedUnits';

const MAX_METADATA_SIZE_BYTES = 16_384;
/** ProjLinearUnitsGeoKey and VerticalUnitsGeoKey. */
const GEO_KEY_IDS = { horizontal: 3076, vertical: 4099 };
/** The EPSG codes of the metre, the international foot and the US survey foot. */
const GEO_KEY_UNITS: { code: number; unit: ScanUnit }[] = [
  { code: 9001, unit: 'm' },
  { code: 9002, unit: 'ft' },
  { code: 9003, unit: 'ft' },
];

function findGeoKeyUnit(metadata: string, keyId: number): ScanUnit | undefined {
  return GEO_KEY_UNITS.find(({ code }) =>
    metadata.includes(decodeAscii(new Uint8Array(Uint16Array.of(keyId, 0, 1, code).buffer))),
  )?.unit;
}

/** In WKT 2, a system in feet also names the metre, for its ellipsoid. */
function findWktUnit(wkt = ''): ScanUnit | undefined {
  const units = Array.from(wkt.matchAll(/UNIT\["(.*?)"/g), ([, name]) => parseUnitName(name));
  return units.includes('ft') ? 'ft' : units.find(Boolean);
}

/** Reads the units of a projected coordinate system from the bytes before a LAS file's points. */
export function readCoordinateSystemUnits(bytes: Uint8Array): StatedUnits {
  const metadata = decodeAscii(bytes.subarray(0, MAX_METADATA_SIZE_BYTES));
  const wkt = /PROJCR?S\[[^\0]*/.exec(metadata)?.[0] ?? '';
  const [horizontalWkt, verticalWkt] = wkt.split(/VERT_?CR?S\[/);
  return {
    horizontal: findWktUnit(horizontalWkt) ?? findGeoKeyUnit(metadata, GEO_KEY_IDS.horizontal),
    vertical: findWktUnit(verticalWkt) ?? findGeoKeyUnit(metadata, GEO_KEY_IDS.vertical),
  };
}
