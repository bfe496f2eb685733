export const DEMO_SOURCE_PORT = 8082;
export const DEMO_SOURCE_ORIGIN = `http://localhost:${DEMO_SOURCE_PORT}`;
export const DEMO_FEED_ID = 'demo';
export const DEMO_SOURCE_TOKEN = 'demo-read-token';

export function getFeedReadingsUrl(origin: string, feedId: string): string {
  return `${origin}/feeds/${feedId}/readings`;
}

export function getFeedControlUrl(origin: string, feedId: string): string {
  return `${origin}/feeds/${feedId}/control`;
}

export const DEMO_SOURCE_URL = getFeedReadingsUrl(DEMO_SOURCE_ORIGIN, DEMO_FEED_ID);
