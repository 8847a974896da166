import { createClient } from '@/testing/server/emulatorClients';

it('answers a signed-out user from the bundled table', async () => {
  const { places } = await createClient().functions.callFunction('searchPlaces', {
    query: 'malmo',
  });
  expect(places[0]).toEqual({
    name: 'Malmö',
    region: 'Sweden',
    latitude: expect.closeTo(55.6, 1),
    longitude: expect.closeTo(13, 1),
  });
});
