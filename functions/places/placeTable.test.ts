import { buildPlaceTable } from './buildPlaceTable';
import { findPlaces } from './placeTable';

const table = buildPlaceTable();

it.each([
  ['sao paulo', 'São Paulo', 'Brazil'],
  ['ZÜRICH', 'Zürich', 'ZH, Switzerland'],
  ['lodz', 'Łódź', 'Poland'],
  ['tromso', 'Tromsø', 'Norway'],
  ['amsterd', 'Amsterdam', 'Netherlands'],
  ['paris', 'Paris', 'France'],
  ['Paris, TX', 'Paris', 'TX, United States'],
  ['london canada', 'London', 'Canada'],
  ['St. Petersburg', 'Saint Petersburg', 'Russia'],
  ['new york', 'New York City', 'NY, United States'],
])('ranks first for "%s": %s', (query, name, region) => {
  expect(findPlaces(table, query)[0]).toMatchObject({ name, region });
});

it.each(['qqqzzz', '?!'])('finds nothing for "%s"', (query) => {
  expect(findPlaces(table, query)).toEqual([]);
});

it('returns at most eight places', () => {
  expect(findPlaces(table, 's')).toHaveLength(8);
});
