import { normaliseSearchText } from './searchText';

export const IMPORT_FIELDS = [
  'tag',
  'lat',
  'lon',
  'speciesName',
  'scientificName',
  'siteName',
  'notes',
] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The index of the column that each field is read from. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

export const REQUIRED_IMPORT_FIELDS: readonly ImportField[] = ['tag', 'lat', 'lon'];

export const IMPORT_FIELD_LABELS: Record<ImportField, string> = {
  tag: 'Tag',
  lat: 'Latitude',
  lon: 'Longitude',
  speciesName: 'Species',
  scientificName: 'Scientific name',
  siteName: 'Site',
  notes: 'Notes',
};

/** Normalised headers, the most specific first. */
const HEADER_ALIASES: Record<ImportField, readonly string[]> = {
  tag: ['tag', 'tagno', 'tagnumber', 'tagid', 'no', 'number', 'ref', 'reference', 'id', 'tree'],
  lat: ['latitude', 'lat', 'y'],
  lon: ['longitude', 'lon', 'long', 'lng', 'x'],
  speciesName: ['species', 'speciesname', 'commonname', 'speciescommonname', 'englishname'],
  scientificName: ['scientificname', 'botanicalname', 'latinname', 'latin', 'taxon'],
  siteName: ['site', 'sitename', 'location', 'park', 'street', 'address'],
  notes: ['notes', 'note', 'comments', 'comment', 'remarks', 'observations', 'description'],
};

/** Words that qualify a header without changing its meaning, as in "Tree tag" or "Lat (deg)". */
const QUALIFIER_PATTERN = /^tree(?=.)|\b(gps|decimal|deg|degrees|dd|wgs ?84)\b| /g;

function normaliseHeader(header: string): string {
  return normaliseSearchText(header).replace(QUALIFIER_PATTERN, '');
}

/** Returns the column of each field that has a recognised header. */
export function matchColumns(headers: readonly string[]): ColumnMapping {
  const normalisedHeaders = headers.map(normaliseHeader);
  const mapping: ColumnMapping = {};
  for (const field of IMPORT_FIELDS) {
    const alias = HEADER_ALIASES[field].find((name) => normalisedHeaders.includes(name));
    if (alias) mapping[field] = normalisedHeaders.indexOf(alias);
  }
  return mapping;
}

/** Returns `mapping` with `field`, and no other field, read from `columnIndex`. */
export function assignColumn(
  mapping: ColumnMapping,
  field: ImportField,
  columnIndex: number | undefined,
): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
  return { ...Object.fromEntries(otherEntries), [field]: columnIndex };
}

export function listMissingFields(mapping: ColumnMapping): ImportField[] {
  return REQUIRED_IMPORT_FIELDS.filter((field) => mapping[field] === undefined);
}
