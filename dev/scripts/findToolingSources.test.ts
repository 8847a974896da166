import { findToolingSources } from './findToolingSources';

it.each(['/dev/fakes/createFakeBilling.ts', '/testing/skia.ts', '/node_modules/idb-keyval/a.js'])(
  'reports %s',
  (source) => {
    expect(findToolingSources(['/index.ts', source])).toEqual([source]);
  },
);

it("accepts a library's own dev directory", () => {
  expect(findToolingSources(['/node_modules/library/dev/index.js'])).toEqual([]);
});
