import { createCryptoService } from './cryptoService';

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digestStringAsync: async (algorithm, text, options = { encoding: 'hex' }) =>
      createHash(algorithm).update(text).digest(options.encoding),
  };
});

test('returns the hexadecimal SHA-1 digest', async () => {
  expect(await createCryptoService().calculateSha1('abc')).toBe(
    'a9993e364706816aba3e25717850c26c9cd0d89d',
  );
});

test('returns a new UUID on each call', () => {
  const crypto = createCryptoService();

  expect(crypto.createUuid()).not.toBe(crypto.createUuid());
});
