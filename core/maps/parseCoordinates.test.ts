import { parseCoordinates } from './parseCoordinates';

it.each([
  '-33.8568, 151.2153',
  '-33.8568 151.2153',
  ' (−33.8568,151.2153) ',
  '-33,8568; 151,2153',
  '-33,8568, 151,2153',
  '33.8568° S, 151.2153° E',
  '151.2153e 33.8568s',
  `33°51'24.5"S 151°12'55.1"E`,
  '33° 51′ 24.5″ S, 151° 12′ 55.1″ E',
  '33°51’24,5”S 151°12’55,1”E',
  `S 33° 51.408' E 151° 12.918'`,
  '-33 51 24.5, 151 12 55.1',
  'https://maps.example/place/Opera/@-33.8568,151.2153,17z',
  'geo:-33.8568,151.2153',
])('reads %s', (text) => {
  expect(parseCoordinates(text)).toEqual({
    latitude: expect.closeTo(-33.8568, 4),
    longitude: expect.closeTo(151.2153, 4),
  });
});

it('keeps the sign of a longitude below one degree', () => {
  expect(parseCoordinates(`51°30' -0°30'`)).toEqual({ latitude: 51.5, longitude: -0.5 });
});

it.each(['91, 10', '10, 181', `48°61'N 2°E`, '48N 2N', '48.1 2.2 3.3', '48 2 N'])(
  'refuses %s',
  (text) => expect(parseCoordinates(text)).toBe('invalid'),
);

it.each(['Essen', 'Paris 15', '48.85', '10 Downing Street 2'])('leaves %s to the search', (text) =>
  expect(parseCoordinates(text)).toBeNull(),
);
