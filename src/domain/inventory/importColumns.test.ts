import { assignColumn, listMissingFields, matchColumns } from './importColumns';

it('matches the headers of a council survey in any order', () => {
  const headers = ['Comments', 'Tree No.', 'Common name', 'Latin Name', 'Long (°)', 'GPS Lat'];
  expect(matchColumns(headers)).toEqual({
    notes: 0,
    tag: 1,
    speciesName: 2,
    scientificName: 3,
    lon: 4,
    lat: 5,
  });
});

it('prefers a specific header to a general one', () => {
  expect(matchColumns(['id', 'X', 'Tag', 'Longitude'])).toEqual({ tag: 2, lon: 3 });
});

it('takes a column from its previous field when it is assigned', () => {
  expect(assignColumn({ tag: 0, lat: 1, lon: 2 }, 'lon', 1)).toEqual({ tag: 0, lon: 1 });
});

it('lists the required fields that have no column', () => {
  expect(listMissingFields({ tag: 0, notes: 1 })).toEqual(['lat', 'lon']);
});
