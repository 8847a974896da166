import { createDeviceHashing } from './createDeviceHashing';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => jest.requireActual('crypto').subtle.digest(algorithm, bytes),
}));

it('returns the SHA-256 digest in hexadecimal', async () => {
  const actual = await createDeviceHashing().computeSha256(Uint8Array.of(0x61, 0x62, 0x63));
  expect(actual).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
});
