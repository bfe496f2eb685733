/**
 * jsdom makes axios use its XMLHttpRequest adapter, as React Native does.
 * @jest-environment jsdom
 */
import { createHash } from 'node:crypto';

import { startHttpServer } from '../../../dev/testing/startHttpServer';
import { createGlucoseSourceClient } from './createGlucoseSourceClient';

const NOW = Date.UTC(2025, 0, 10, 2, 15);
const AT = Date.UTC(2025, 0, 10, 2, 14);
const ENTRIES_PATH = '/api/v1/entries/sgv.json';
const STANDARD_REPLY = { body: '[{"at":"2025-01-10T02:14:00Z","mgdl":82,"trend":"Flat"}]' };
const NIGHTSCOUT_REPLY = { body: `[{"type":"sgv","date":${AT},"sgv":82,"direction":"Flat"}]` };
const HTML_REPLY = { body: '<!DOCTYPE html><html></html>' };
const READINGS = [{ id: String(AT), at: AT, mgdl: 82, trend: 'Flat' }];

const clock = { getTime: () => NOW };
const crypto = { calculateSha1: async (text) => createHash('sha1').update(text).digest('hex') };
const client = createGlucoseSourceClient({ clock, crypto });

let server;
let repliesByPath;

beforeEach(async () => {
  server = await startHttpServer((request, response) => {
    const reply = repliesByPath[request.url.split('?')[0]] ?? { status: 404 };
    response.writeHead(reply.status ?? 200, reply.headers).end(reply.body);
  });
});

afterEach(() => server.close());

describe('fetchReadings from a standard source', () => {
  function fetchReadings(reply, token = 'abc') {
    repliesByPath = { '/readings': reply, '/moved': STANDARD_REPLY, '/private': { status: 401 } };
    return client.fetchReadings({ kind: 'standard', url: `${server.origin}/readings?a=1` }, token);
  }

  test('returns the parsed rows', async () => {
    expect(await fetchReadings(STANDARD_REPLY)).toEqual({ ok: true, readings: READINGS });
  });

  test('requests the unchanged URL with a bearer token', async () => {
    await fetchReadings(STANDARD_REPLY);

    const [{ url, headers }] = server.requests;
    expect([url, headers.authorization]).toEqual(['/readings?a=1', 'Bearer abc']);
  });

  test('sends no credential for an empty token', async () => {
    await fetchReadings(STANDARD_REPLY, '');

    expect(server.requests[0].headers).not.toHaveProperty('authorization');
  });

  test.each([
    [{ status: 401 }, 'tokenRefused'],
    [{ status: 403 }, 'tokenRefused'],
    [{ status: 404 }, 'notFound'],
    [{ status: 429 }, 'serverError'],
    [{ ...STANDARD_REPLY, status: 500 }, 'serverError'],
    [HTML_REPLY, 'wrongFormat'],
    [{ body: '[{"at":' }, 'wrongFormat'],
    [{ status: 302, headers: { Location: '/private' } }, 'redirected'],
  ])('maps the reply %j to %s', async (reply, failure) => {
    expect(await fetchReadings(reply)).toEqual({ ok: false, failure });
  });

  test('accepts readings after a redirect', async () => {
    expect((await fetchReadings({ status: 302, headers: { Location: '/moved' } })).ok).toBe(true);
  });
});

describe('fetchReadings from Nightscout', () => {
  function fetchReadings(sourceClient = client) {
    repliesByPath = { [ENTRIES_PATH]: NIGHTSCOUT_REPLY };
    return sourceClient.fetchReadings({ kind: 'nightscout', url: server.origin }, 'abc');
  }

  test('returns the parsed rows', async () => {
    expect(await fetchReadings()).toEqual({ ok: true, readings: READINGS });
  });

  test('requests 150 entries of the last 24 h', async () => {
    await fetchReadings();

    expect(decodeURIComponent(server.requests[0].url)).toBe(
      `${ENTRIES_PATH}?count=150&find[date][$gte]=${Date.UTC(2025, 0, 9, 2, 15)}`,
    );
  });

  test('sends the SHA-1 of the token instead of a bearer token', async () => {
    await fetchReadings();

    const { authorization, 'api-secret': apiSecret } = server.requests[0].headers;
    expect({ authorization, apiSecret }).toEqual({
      authorization: undefined,
      apiSecret: 'a9993e364706816aba3e25717850c26c9cd0d89d',
    });
  });

  test('resolves with a failure when calculateSha1 rejects', async () => {
    const calculateSha1 = () => Promise.reject(new Error('digest failed'));

    const result = await fetchReadings(
      createGlucoseSourceClient({ clock, crypto: { calculateSha1 } }),
    );

    expect(result).toEqual({ ok: false, failure: 'unreachable' });
  });
});

describe('detectSource', () => {
  function detectSource(path, replies) {
    repliesByPath = replies;
    return client.detectSource(server.origin + path, 'abc');
  }

  test.each(['/', '/readings', '/readings/'])('detects a standard source at %s', async (path) => {
    expect(await detectSource(path, { [path]: STANDARD_REPLY })).toEqual({
      ok: true,
      source: { kind: 'standard', url: server.origin + path },
      readings: READINGS,
    });
  });

  test('removes a trailing slash that the server does not accept', async () => {
    const { source } = await detectSource('/readings/', { '/readings': STANDARD_REPLY });

    expect(source.url).toBe(`${server.origin}/readings`);
  });

  test.each(['/', '/api/v1/entries', '/API/v1/entries.json?count=1'])(
    'detects Nightscout from the path %s',
    async (path) => {
      const result = await detectSource(path, {
        '/': HTML_REPLY,
        [ENTRIES_PATH]: NIGHTSCOUT_REPLY,
      });

      expect(result.source).toEqual({ kind: 'nightscout', url: server.origin });
    },
  );

  test('keeps the path prefix of a Nightscout site', async () => {
    const replies = { [`/site${ENTRIES_PATH}`]: NIGHTSCOUT_REPLY };

    const { source } = await detectSource('/site/api/v1/entries', replies);

    expect(source.url).toBe(`${server.origin}/site`);
  });

  test('returns tokenRefused when a Nightscout site refuses the token', async () => {
    const result = await detectSource('/', { '/': HTML_REPLY, [ENTRIES_PATH]: { status: 401 } });

    expect(result).toEqual({ ok: false, failure: 'tokenRefused' });
  });

  test('returns wrongFormat for an ordinary web site', async () => {
    const result = await detectSource('/', { '/': HTML_REPLY });

    expect(result).toEqual({ ok: false, failure: 'wrongFormat' });
  });
});
