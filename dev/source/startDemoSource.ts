import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import * as z from 'zod';

import type { GlucoseSource } from '../../src/domain/glucose/source';
import { DEMO_FEED_ID, DEMO_SOURCE_TOKEN } from './demoCredentials';
import { generateScenarioRows, type Scenario, SCENARIOS } from './scenarios';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, PUT',
  'Access-Control-Allow-Headers': 'api-secret, authorization, cache-control, content-type',
};
const NIGHTSCOUT_SECRET = createHash('sha1').update(DEMO_SOURCE_TOKEN).digest('hex');
const HOME_PAGE = '<!DOCTYPE html><html lang="en"><title>Demo glucose source</title></html>';
/** A path without the /feeds/:feedId prefix belongs to the demo feed. */
const PATH_PATTERN = /^(?:\/feeds\/(?<feedId>[\w-]+))?(?<resource>[^?]*)/;

const controlSchema = z.strictObject({
  scenario: z.enum(SCENARIOS).optional(),
  /** The app's clock minus the server's clock. */
  clockOffsetMs: z.number().optional(),
});

interface Feed {
  scenario: Scenario;
  scenarioStartedAt: number;
  clockOffsetMs: number;
}

interface Reply {
  status: number;
  /** A string is sent as HTML and an object as JSON. */
  body?: string | object;
}

interface DemoSource {
  /** The server's origin, such as http://localhost:8082. */
  url: string;
  close: () => Promise<void>;
}

function isAuthorized({ headers }: IncomingMessage, kind: GlucoseSource['kind']): boolean {
  return kind === 'nightscout'
    ? headers['api-secret'] === NIGHTSCOUT_SECRET && !headers.authorization
    : headers.authorization === `Bearer ${DEMO_SOURCE_TOKEN}`;
}

function getReadings(request: IncomingMessage, feed: Feed, kind: GlucoseSource['kind']): Reply {
  if (feed.scenario === 'outage') return { status: 503, body: { error: 'Service unavailable' } };
  if (feed.scenario === 'tokenRefused' || !isAuthorized(request, kind)) {
    return { status: 401, body: { error: 'Unauthorized' } };
  }
  if (feed.scenario === 'wrongFormat') return { status: 200, body: { status: 'ok' } };

  const rows = generateScenarioRows({ ...feed, now: Date.now() + feed.clockOffsetMs });
  const body = rows.map(({ at, mgdl, trend }) =>
    kind === 'nightscout'
      ? { type: 'sgv', date: at, sgv: mgdl, direction: trend }
      : { at: new Date(at).toISOString(), mgdl, trend },
  );
  return { status: 200, body };
}

async function updateFeed(request: IncomingMessage, feed: Feed): Promise<Reply> {
  const control = controlSchema.safeParse(await json(request).catch(() => null));
  if (!control.success) return { status: 400, body: { error: z.prettifyError(control.error) } };

  const { scenario, clockOffsetMs = feed.clockOffsetMs } = control.data;
  feed.clockOffsetMs = clockOffsetMs;
  if (scenario) {
    feed.scenario = scenario;
    feed.scenarioStartedAt = Date.now() + clockOffsetMs;
  }
  return { status: 200, body: feed };
}

async function routeRequest(request: IncomingMessage, feeds: Map<string, Feed>): Promise<Reply> {
  if (request.method === 'OPTIONS') return { status: 204 };
  const { feedId = DEMO_FEED_ID, resource = '' } =
    PATH_PATTERN.exec(request.url ?? '')?.groups ?? {};
  const feed = feeds.get(feedId) ?? {
    scenario: 'steady',
    scenarioStartedAt: Date.now(),
    clockOffsetMs: 0,
  };
  feeds.set(feedId, feed);

  switch (`${request.method ?? ''} ${resource}`) {
    case 'GET /':
      return { status: 200, body: HOME_PAGE };
    case 'GET /readings':
      return getReadings(request, feed, 'standard');
    case 'GET /api/v1/entries/sgv.json':
      return getReadings(request, feed, 'nightscout');
    case 'PUT /control':
      return updateFeed(request, feed);
    default:
      return { status: 404, body: { error: 'Not found' } };
  }
}

/** Serves independent feeds on loopback. A feed is created on first use. Port 0 picks a free port. */
export async function startDemoSource({ port }: { port: number }): Promise<DemoSource> {
  const feeds = new Map<string, Feed>();
  const server = createServer((request, response) => {
    void routeRequest(request, feeds).then(({ status, body }) => {
      const isHtml = typeof body === 'string';
      const contentType = isHtml ? 'text/html' : 'application/json';
      response.writeHead(status, { ...CORS_HEADERS, 'Content-Type': contentType });
      response.end(isHtml ? body : JSON.stringify(body));
    });
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
