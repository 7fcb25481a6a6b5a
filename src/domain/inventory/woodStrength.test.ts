import { TEST_TAXON_INDEX } from './testing/testTaxa';
import { getDefaultWoodStrength } from './woodStrength';

function getStrength(speciesName: string, taxonId: number | null = null) {
  const strength = getDefaultWoodStrength(TEST_TAXON_INDEX, { speciesName, taxonId });
  return [strength.woodStrengthMPa, strength.woodStrengthBasis];
}

it('uses the picked taxon even when its name is ambiguous', () => {
  expect(getStrength('Sycamore', 6)).toEqual([22, 'species']);
});

it.each(['Common lime', ' COMMON  LIME ', 'Tilia × europaea', 'tilia europaea'])(
  'uses the one taxon that "%s" names',
  (speciesName) => {
    expect(getStrength(speciesName)).toEqual([21, 'species']);
  },
);

it.each([
  'Quercus',
  'Quercus spp.',
  'Quercus petraea',
  "Quercus robur 'Fastigiata'",
  'Quercus robur f. fastigiata',
  'Oak',
])('uses the lowest strength in the genus for "%s"', (speciesName) => {
  expect(getStrength(speciesName)).toEqual([19, 'genus']);
});

it.each([
  ['no name', ''],
  ['a name shared by two genera', 'Sycamore'],
  ['a misspelt name', 'Englsh oak'],
  ['a name inside other text', 'Quercus or Acer'],
  ['a genus without measurements', 'Ginkgo'],
])('uses the fallback of 14 MPa for %s', (_, speciesName) => {
  expect(getStrength(speciesName)).toEqual([14, 'fallback']);
});

it.each(['Tilia cordata Mill.', 'Basswood, pollarded', 'Quercus or Tilia'])(
  'lowers the fallback to the weakest genus that "%s" mentions',
  (speciesName) => {
    expect(getStrength(speciesName)).toEqual([12, 'fallback']);
  },
);

it('uses the name when taxonId is not in the table', () => {
  expect(getStrength('English oak', 999)).toEqual([23, 'species']);
});
