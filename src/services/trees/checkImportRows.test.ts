import fc from 'fast-check';

import { formatCsv } from '@/domain/csv/formatCsv';
import { createTreeColumns } from '@/domain/export/treeColumns';
import type { TreeFields } from '@/domain/inventory/createTree';
import { matchColumns } from '@/domain/inventory/importColumns';
import { parseTreeTable } from '@/domain/inventory/parseTreeTable';
import { createTestTreeSummary } from '@/domain/inventory/testing/createTestTreeSummary';
import {
  CASUARINA_GENUS_ID,
  SMALL_LEAVED_LIME_ID,
  TEST_TAXON_INDEX,
} from '@/domain/inventory/testing/testTaxa';
import { getDefaultWoodStrength } from '@/domain/inventory/woodStrength';
import { runTaskSync } from '@/domain/task';
import { zTree } from '@/services/api/generated/zod.gen';
import { createTestTree } from '@/testing/records';

import { checkImportRows } from './checkImportRows';

function previewImport(text: string, existingTags: string[] = []) {
  const table = runTaskSync(parseTreeTable(text));
  const mapping = matchColumns(table.headers);
  return runTaskSync(
    checkImportRows(table, { mapping, existingTags, taxonIndex: TEST_TAXON_INDEX }),
  );
}

describe('refused rows', () => {
  it.each([
    [',52,-1', 'Tag is empty. Enter a tag.'],
    ['T-2,,-1', 'Latitude is empty. Enter degrees, such as 52.6447.'],
    ['T-2,52,west', 'Longitude reads “west”. Enter degrees, such as -1.1339.'],
    ['T-2,305600,458600', 'Latitude reads “305600”. Enter degrees from −90 to 90.'],
    [`${'7'.repeat(61)},52,-1`, `Tag reads “${'7'.repeat(24)}…”. Use at most 60 characters.`],
    ['Ch\ufffdne,52,-1', 'Tag reads “Ch\ufffdne”. Save the file as “CSV\u00a0UTF\u20118”.'],
    [
      `T-2,52,a${'🌳'.repeat(30)}`,
      `Longitude reads “a${'🌳'.repeat(23)}…”. Enter degrees, such as -1.1339.`,
    ],
    ['T-2,52,181', 'Longitude reads “181”. Enter degrees from −180 to 180.'],
    [' t-1 ,52,-1', 'Row 2 has the same tag.'],
    ['old-1,52,-1', 'You already have a tree with this tag.'],
    ['T-2,52,6,-1,1', 'It has more cells than there are columns. Look for a stray separator.'],
  ])('gives the reason for %s', (row, reason) => {
    expect(previewImport(`tag,lat,lon\nT-1,52,-1\n${row}`, ['OLD-1'])).toMatchObject({
      acceptedTrees: [{ tag: 'T-1' }],
      refusedRows: [{ rowNumber: 3, reason }],
    });
  });

  it.each([
    ['species', 200],
    ['site', 200],
    ['notes', 5000],
  ])('refuses %s of more than %d characters', (header, maxLength) => {
    const longestText = '🌳'.repeat(maxLength);
    const text = `tag,lat,lon,${header}\nT-1,52,-1,${longestText}\nT-2,52,-1,${longestText}a`;

    expect(previewImport(text).refusedRows).toMatchObject([{ tag: 'T-2' }]);
  });
});

it("accepts exactly the rows that the server's schema accepts", () => {
  const createText = (maxLength: number) =>
    fc.constantFrom(0, 1, maxLength, maxLength + 1).map((length) => 'a'.repeat(length));
  const fieldsArbitrary = fc.record({
    tag: createText(60),
    lat: fc.constantFrom(-90.1, -90, 0, 52.6, 90, 90.1),
    lon: fc.constantFrom(-180.1, -180, 0, 151.2, 180, 180.1),
    siteName: createText(200),
  });
  const property = fc.property(fieldsArbitrary, (fields) => {
    const { acceptedTrees } = previewImport(`tag,lat,lon,site\n${Object.values(fields).join()}`);
    expect(acceptedTrees.length === 1).toBe(zTree.safeParse(createTestTree(fields)).success);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

describe('species', () => {
  function importSpecies(commonName: string, scientificName: string) {
    const text = `tag,lat,lon,species,latin name\nT-1,52,-1,${commonName},${scientificName}`;
    return previewImport(text).acceptedTrees[0];
  }

  it('links a name that belongs to one taxon', () => {
    expect(importSpecies('small leaved lime', '').taxonId).toBe(SMALL_LEAVED_LIME_ID);
  });

  it('keeps an ambiguous name as free text', () => {
    expect(importSpecies('Sycamore', '')).toMatchObject({ speciesName: 'Sycamore', taxonId: null });
  });

  it('links an unlisted scientific name to its genus', () => {
    expect(importSpecies('Oak', 'Casuarina glauca').taxonId).toBe(CASUARINA_GENUS_ID);
  });

  it('keeps the scientific name of an unlisted genus in the text', () => {
    expect(importSpecies('Red oak', 'Carnarvonia araliifolia').speciesName).toBe(
      'Red oak (Carnarvonia araliifolia)',
    );
  });

  it('does not give an unlisted genus the strength of a taxon with its common name', () => {
    const tree = importSpecies('Red oak', 'Carnarvonia araliifolia');

    expect(getDefaultWoodStrength(TEST_TAXON_INDEX, tree).woodStrengthBasis).toBe('fallback');
  });

  it('gives a cultivar the lowest strength of a genus that has no taxon of its own', () => {
    const tree = importSpecies('Cypress oak', "Quercus robur 'Fastigiata'");

    expect(getDefaultWoodStrength(TEST_TAXON_INDEX, tree).woodStrengthMPa).toBe(19);
  });

  it('takes the scientific name when there is no other', () => {
    expect(importSpecies('', 'Tilia cordata').speciesName).toBe('Tilia cordata');
  });
});

describe('trees.csv', () => {
  const FIELDS: TreeFields = {
    tag: '007',
    speciesName: 'Sycamore',
    taxonId: 6,
    lat: -33.868819734,
    lon: -0.0000001,
    siteName: 'Parc de la Tête d’Or; "north", gate',
    notes: '=SUM(A1:A9)\nCavité à 2 m 🌳',
  };

  function exportAndImport(fields: TreeFields) {
    const text = formatCsv(createTreeColumns(TEST_TAXON_INDEX), [createTestTreeSummary(fields)]);
    return previewImport(text).acceptedTrees;
  }

  it('imports back unchanged', () => {
    expect(exportAndImport(FIELDS)).toEqual([FIELDS]);
  });

  it('imports back any mix of separators, quotes and formula signs in the notes', () => {
    const notesArbitrary = fc
      .string({ unit: fc.constantFrom(...`'"=+-@,;|\t\n aé`) })
      .map((text) => text.trim());
    const property = fc.property(notesArbitrary, (notes) => {
      expect(exportAndImport({ ...FIELDS, notes })).toMatchObject([{ notes }]);
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});
