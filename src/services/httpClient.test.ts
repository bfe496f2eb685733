/**
 * jsdom makes axios use its XMLHttpRequest adapter, as React Native does.
 * @jest-environment jsdom
 */
import { gzipSync } from 'node:zlib';

import { startHttpServer } from '../../dev/testing/startHttpServer';
import { sendHttpRequest } from './httpClient';

const TWO_MEGABYTES = 2 * 1024 * 1024;
let server;

afterEach(() => server.close());

async function sendRequestTo(handleRequest, overrides = {}) {
  server = await startHttpServer(handleRequest);
  return sendHttpRequest({ method: 'GET', url: `${server.origin}/`, headers: {}, ...overrides });
}

test('resolves with the status and the JSON body of an error response', async () => {
  const result = await sendRequestTo((_, response) => response.writeHead(500).end('{"a":1}'));

  expect(result.response).toMatchObject({ status: 500, body: { a: 1 } });
});

test('resolves with the text of a body that is not JSON', async () => {
  const result = await sendRequestTo((_, response) => response.end('[{"a":'));

  expect(result.response.body).toBe('[{"a":');
});

test('disables caching', async () => {
  await sendRequestTo((_, response) => response.end());

  expect(server.requests[0].headers['cache-control']).toBe('no-cache, no-store');
});

test('times out when the server never answers', async () => {
  const result = await sendRequestTo(() => undefined, { timeoutMs: 100 });

  expect(result).toEqual({ ok: false, failure: 'timeout' });
});

test('times out when the body keeps arriving and never ends', async () => {
  const sendEndlessBody = (_, response) => {
    const timer = setInterval(() => response.write(' '), 10);
    response.on('close', () => clearInterval(timer));
  };

  const result = await sendRequestTo(sendEndlessBody, { timeoutMs: 200 });

  expect(result).toEqual({ ok: false, failure: 'timeout' });
});

test('accepts a body of exactly 2 MB', async () => {
  const result = await sendRequestTo((_, response) => response.end('a'.repeat(TWO_MEGABYTES)));

  expect(result.ok).toBe(true);
});

test.each([
  ['has a Content-Length', (response, body) => response.end(body)],
  ['is chunked', (response, body) => response.write(body, () => response.end())],
  ['never ends', (response, body) => response.write(body)],
])('refuses a body over 2 MB that %s', async (_, sendBody) => {
  const body = 'a'.repeat(TWO_MEGABYTES + 1);

  const result = await sendRequestTo((_, response) => sendBody(response, body));

  expect(result.failure).toBe('tooLarge');
});

test('refuses a compressed body that expands beyond 2 MB', async () => {
  const body = gzipSync('a'.repeat(TWO_MEGABYTES + 1));

  const result = await sendRequestTo((_, response) =>
    response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(body),
  );

  expect(result.failure).toBe('tooLarge');
});
