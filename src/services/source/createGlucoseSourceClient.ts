import { parseSourceRows } from '../../domain/glucose/parseSourceRows';
import type { GlucoseSource, SourceFailure } from '../../domain/glucose/source';
import type { DeviceServices } from '../deviceServices';
import type {
  DetectSourceResult,
  FetchReadingsResult,
  GlucoseSourceClient,
} from '../glucoseSourceClient';
import { type HttpResponse, sendHttpRequest } from '../httpClient';
import { createNightscoutEntriesUrl, getNightscoutSiteUrl } from './nightscoutUrl';

/** `isHtml` marks a successful response that is a web page. */
type RequestResult = FetchReadingsResult & { isHtml?: boolean };

function getStatusFailure(status: number): SourceFailure | null {
  if (status >= 200 && status < 300) return null;
  if (status === 401 || status === 403) return 'tokenRefused';
  if (status === 404 || status === 410) return 'notFound';
  return 'serverError';
}

/** Ignores the query, which the platform may encode differently. */
function isRedirected(requestUrl: string, finalUrl: string): boolean {
  const [requested, final] = [new URL(requestUrl), new URL(finalUrl)];
  return requested.origin !== final.origin || requested.pathname !== final.pathname;
}

function interpretResponse(
  { status, body, finalUrl }: HttpResponse,
  requestUrl: string,
  kind: GlucoseSource['kind'],
): RequestResult {
  const statusFailure = getStatusFailure(status);
  const readings = statusFailure ? null : parseSourceRows(body, kind);
  if (readings) return { ok: true, readings };

  const failure = statusFailure ?? 'wrongFormat';
  // A redirect can drop the credential or end on a sign-in page, which hides the real cause.
  const isCausedByRedirect =
    (failure === 'tokenRefused' || failure === 'wrongFormat') && isRedirected(requestUrl, finalUrl);
  const isHtml = !statusFailure && typeof body === 'string' && /<(!doctype )?html/i.test(body);
  return { ok: false, failure: isCausedByRedirect ? 'redirected' : failure, isHtml };
}

function createDetectResult(source: GlucoseSource, result: RequestResult): DetectSourceResult {
  return result.ok ? { ...result, source } : { ok: false, failure: result.failure };
}

export function createGlucoseSourceClient({
  clock,
  crypto,
}: Pick<DeviceServices, 'clock' | 'crypto'>): GlucoseSourceClient {
  async function createCredentialHeaders(
    kind: GlucoseSource['kind'],
    token: string,
  ): Promise<Record<string, string>> {
    if (token === '') return {};
    // Nightscout answers 401 to an access token in the Authorization header.
    return kind === 'nightscout'
      ? { 'api-secret': await crypto.calculateSha1(token) }
      : { Authorization: `Bearer ${token}` };
  }

  async function requestReadings(source: GlucoseSource, token: string): Promise<RequestResult> {
    const { kind } = source;
    try {
      const url =
        kind === 'nightscout'
          ? createNightscoutEntriesUrl(source.url, clock.getTime())
          : source.url;
      const headers = await createCredentialHeaders(kind, token);
      const result = await sendHttpRequest({ method: 'GET', url, headers });
      return result.ok ? interpretResponse(result.response, url, kind) : result;
    } catch {
      // calculateSha1 is a native call and can reject.
      return { ok: false, failure: 'unreachable' };
    }
  }

  async function testSource(source: GlucoseSource, token: string): Promise<DetectSourceResult> {
    return createDetectResult(source, await requestReadings(source, token));
  }

  return {
    async fetchReadings(source, token) {
      const result = await requestReadings(source, token);
      return result.ok ? result : { ok: false, failure: result.failure };
    },

    async detectSource(url, token) {
      const siteUrl = getNightscoutSiteUrl(url);
      if (siteUrl) return testSource({ kind: 'nightscout', url: siteUrl }, token);

      const source: GlucoseSource = { kind: 'standard', url };
      const result = await requestReadings(source, token);
      const { origin, pathname, search } = new URL(url);
      if (result.isHtml && pathname === '/') {
        const siteResult = await testSource({ kind: 'nightscout', url: origin }, token);
        // A site without the entries endpoint is an ordinary web page.
        if (siteResult.ok || siteResult.failure !== 'notFound') return siteResult;
      }

      // A trailing slash is usually a typing habit, but some servers require it.
      const isPathRejected = !result.ok && ['notFound', 'redirected'].includes(result.failure);
      if (isPathRejected && pathname !== '/' && pathname.endsWith('/')) {
        return testSource({ ...source, url: origin + pathname.slice(0, -1) + search }, token);
      }
      return createDetectResult(source, result);
    },
  };
}
