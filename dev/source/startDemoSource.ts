import { createHash } from 'node:crypto';

import cors from '@fastify/cors';
import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import * as z from 'zod';

import type { GlucoseSource } from '../../src/domain/glucose/source';
import { DEMO_FEED_ID, DEMO_SOURCE_TOKEN } from './demoCredentials';
import { generateScenarioRows, type Scenario, SCENARIOS } from './scenarios';

const NIGHTSCOUT_PATH = '/api/v1/entries/sgv.json';
const NIGHTSCOUT_SECRET = createHash('sha1').update(DEMO_SOURCE_TOKEN).digest('hex');
const HOME_PAGE = '<!DOCTYPE html><html lang="en"><title>Demo glucose source</title></html>';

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

interface FeedRoute {
  Params: { feedId: string };
}

interface DemoSource {
  /** The server's origin, such as http://localhost:8082. */
  url: string;
  close: () => Promise<void>;
}

function isAuthorized({ headers }: FastifyRequest, kind: GlucoseSource['kind']): boolean {
  return kind === 'nightscout'
    ? headers['api-secret'] === NIGHTSCOUT_SECRET && !headers.authorization
    : headers.authorization === `Bearer ${DEMO_SOURCE_TOKEN}`;
}

function sendReadings(reply: FastifyReply, feed: Feed, kind: GlucoseSource['kind']): FastifyReply {
  if (feed.scenario === 'outage') return reply.code(503).send({ error: 'Service unavailable' });
  if (feed.scenario === 'tokenRefused' || !isAuthorized(reply.request, kind)) {
    return reply.code(401).send({ error: 'Unauthorized' });
  }
  if (feed.scenario === 'wrongFormat') return reply.send({ status: 'ok' });

  const rows = generateScenarioRows({ ...feed, now: Date.now() + feed.clockOffsetMs });
  return reply.send(
    rows.map(({ at, mgdl, trend }) =>
      kind === 'nightscout'
        ? { type: 'sgv', date: at, sgv: mgdl, direction: trend }
        : { at: new Date(at).toISOString(), mgdl, trend },
    ),
  );
}

function updateFeed(reply: FastifyReply, feed: Feed): FastifyReply {
  const control = controlSchema.safeParse(reply.request.body);
  if (!control.success) return reply.code(400).send({ error: z.prettifyError(control.error) });

  const { scenario, clockOffsetMs = feed.clockOffsetMs } = control.data;
  feed.clockOffsetMs = clockOffsetMs;
  if (scenario) {
    feed.scenario = scenario;
    feed.scenarioStartedAt = Date.now() + clockOffsetMs;
  }
  return reply.send(feed);
}

/** Serves independent feeds on loopback. A feed is created on first use. Port 0 picks a free port. */
export async function startDemoSource({ port }: { port: number }): Promise<DemoSource> {
  const feeds = new Map<string, Feed>();

  function getFeed(feedId: string): Feed {
    const feed = feeds.get(feedId) ?? {
      scenario: 'steady',
      scenarioStartedAt: Date.now(),
      clockOffsetMs: 0,
    };
    feeds.set(feedId, feed);
    return feed;
  }

  const server = Fastify({ forceCloseConnections: true });
  await server.register(cors, { methods: ['GET', 'PUT'] });
  server.get('/', (_request, reply) => reply.type('text/html').send(HOME_PAGE));
  server.get(NIGHTSCOUT_PATH, (_request, reply) =>
    sendReadings(reply, getFeed(DEMO_FEED_ID), 'nightscout'),
  );
  server.get<FeedRoute>(`/feeds/:feedId${NIGHTSCOUT_PATH}`, ({ params }, reply) =>
    sendReadings(reply, getFeed(params.feedId), 'nightscout'),
  );
  server.get<FeedRoute>('/feeds/:feedId/readings', ({ params }, reply) =>
    sendReadings(reply, getFeed(params.feedId), 'standard'),
  );
  server.put<FeedRoute>('/feeds/:feedId/control', ({ params }, reply) =>
    updateFeed(reply, getFeed(params.feedId)),
  );

  const address = new URL(await server.listen({ host: '127.0.0.1', port }));
  return { url: `http://localhost:${address.port}`, close: () => server.close() };
}
