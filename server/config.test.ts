import { parseConfig } from './config';

const DATABASE_URL = 'postgres://127.0.0.1/emberwatch';

test.each([undefined, ''])('defaults to loopback port 3000 for the value %j', (value) => {
  const config = parseConfig({ DATABASE_URL, HOST: value, PORT: value, TRUSTED_PROXIES: value });

  expect(config).toEqual({ DATABASE_URL, HOST: '127.0.0.1', PORT: 3000 });
});

test('splits TRUSTED_PROXIES on commas', () => {
  const config = parseConfig({ DATABASE_URL, TRUSTED_PROXIES: '127.0.0.1, ::1,192.0.2.0/24' });

  expect(config.TRUSTED_PROXIES).toEqual(['127.0.0.1', '::1', '192.0.2.0/24']);
});

test.each([
  [{ DATABASE_URL: undefined }, 'DATABASE_URL must be set to postgres://'],
  [{ DATABASE_URL: 'localhost' }, 'DATABASE_URL must be set to postgres://'],
  [{ PORT: 'http' }, 'PORT must be an integer in 0..65535'],
  [{ PORT: '65536' }, 'PORT must be an integer in 0..65535'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must be a comma-separated list'],
])('rejects %j', (variables, expectedMessage) => {
  expect(() => parseConfig({ DATABASE_URL, ...variables })).toThrow(expectedMessage);
});
