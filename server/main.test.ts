import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { createTestDatabase } from '../dev/server/testDatabase';

let database, child;
beforeAll(async () => {
  database = await createTestDatabase();
});
afterEach(() => child.kill('SIGKILL'));
afterAll(() => database?.dropDatabase());

function spawnServer(databaseUrl) {
  child = spawn(process.execPath, ['--import', 'tsx', 'main.ts'], {
    cwd: __dirname,
    env: { ...process.env, DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0' },
  });
}

async function waitForUrl() {
  const [logLine] = await once(createInterface(child.stdout), 'line');
  return /http:[^"]+/.exec(logLine)[0];
}

async function waitForExit() {
  const [stderr, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  return { exitCode, stderr };
}

test('migrates an empty database and serves the API', async () => {
  spawnServer(database.url);

  const response = await fetch(`${await waitForUrl()}/households`, {
    method: 'POST',
    headers: { authorization: 'Bearer 3f0c1d52-7b1e-4c55-9a52-0d6f4f1e8a10' },
  });

  expect(response.status).toBe(201);
});

test('exits with code 0 on SIGTERM while a keep-alive connection is open', async () => {
  spawnServer(database.url);
  await fetch(`${await waitForUrl()}/health`);

  child.kill('SIGTERM');

  expect(await waitForExit()).toEqual({ exitCode: 0, stderr: '' });
});

test('exits with code 1 and names DATABASE_URL when it is unset', async () => {
  spawnServer(undefined);

  expect(await waitForExit()).toEqual({
    exitCode: 1,
    stderr: expect.stringContaining('DATABASE_URL must be set'),
  });
});

test('exits with code 1 and names the cause when the database does not exist', async () => {
  const url = new URL(database.url);
  url.pathname += '_missing';

  spawnServer(url.href);

  expect(await waitForExit()).toEqual({
    exitCode: 1,
    stderr: expect.stringMatching(/^The server did not start\..*_missing/),
  });
});
