import { runWithPhoneGlobals } from '@/testing/phoneGlobals';

/** The app imports these on first use, so the test of the production entry does not load them. */
const LAZY_MODULES = ['@cantoo/fontkit', '@cantoo/pdf-lib'];

function loadModules(moduleNames) {
  jest.resetModules();
  return runWithPhoneGlobals(async () => moduleNames.map((name) => jest.requireActual(name)));
}

it('hides the globals that only Node has', async () => {
  const actual = await runWithPhoneGlobals(async () =>
    ['Buffer', 'WebAssembly', 'crypto'].filter((name) => name in globalThis),
  );
  expect(actual).toEqual([]);
});

it("cannot load the font library with Expo's own TextDecoder", async () => {
  await expect(loadModules(['@cantoo/fontkit'])).rejects.toThrow('ascii');
});

it.each(LAZY_MODULES)("loads %s with a phone's globals and the entry's polyfill", async (name) => {
  const [, actual] = await loadModules(['@/utils/installTextDecoder', name]);
  expect(Object.keys(actual)).not.toEqual([]);
});
