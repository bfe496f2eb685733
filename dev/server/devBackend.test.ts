import { once } from 'node:events';
import { createServer } from 'node:net';

import { startDevBackend } from './startDevBackend';
import { createTestDatabase } from './testDatabase';

const AUTHORIZATION = 'Bearer 3f0c1d52-7b1e-4c55-9a52-0d6f4f1e8a10';
const ORIGIN = 'http://localhost:8081';

describe('startDevBackend without databaseUrl', () => {
  let backend;
  beforeAll(async () => {
    backend = await startDevBackend({ port: 0 });
  });
  afterAll(() => backend.close());

  test('allows the methods and headers of the browser preview', async () => {
    const { headers } = await fetch(`${backend.url}/devices/1`, {
      method: 'OPTIONS',
      headers: {
        origin: ORIGIN,
        'access-control-request-method': 'PUT',
        'access-control-request-headers': 'authorization,cache-control',
      },
    });

    expect(headers.get('access-control-allow-methods')).toBe('GET, POST, PUT, DELETE');
    expect(headers.get('access-control-allow-headers')).toBe('authorization,cache-control');
  });

  test('lets another origin read an error response', async () => {
    const options = { method: 'POST', headers: { origin: ORIGIN } };

    const { status, headers } = await fetch(`${backend.url}/households`, options);

    expect([status, headers.get('access-control-allow-origin')]).toEqual([401, '*']);
  });
});

test('startDevBackend stores data in the database at databaseUrl', async () => {
  const database = await createTestDatabase();
  const backend = await startDevBackend({ port: 0, databaseUrl: database.url });
  try {
    const options = { method: 'POST', headers: { authorization: AUTHORIZATION } };

    const { code } = await (await fetch(`${backend.url}/households`, options)).json();

    expect(await database.runSql('SELECT code FROM households')).toEqual([{ code }]);
  } finally {
    await backend.close();
    await database.dropDatabase();
  }
});

test('createTestDatabase names TEST_DATABASE_URL when PostgreSQL is unreachable', async () => {
  const closingServer = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(closingServer, 'listening');
  try {
    const adminUrl = `postgres://tester@127.0.0.1:${closingServer.address().port}/postgres`;

    await expect(createTestDatabase(adminUrl)).rejects.toThrow(
      /Cannot create a test database .* set TEST_DATABASE_URL/,
    );
  } finally {
    closingServer.close();
  }
});
