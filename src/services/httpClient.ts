import axios, { AxiosError, isAxiosError } from 'axios';
import * as z from 'zod';

import { SECOND_MS } from '../domain/time/durations';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_RESPONSE_BYTES = 2 * 1024 * 1024;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  /** Sent as JSON. */
  body?: object;
  /** Defaults to 10 s. */
  timeoutMs?: number;
}

export interface HttpResponse {
  status: number;
  /** The parsed JSON body, or the text when it is not valid JSON. */
  body: unknown;
  /** The URL after redirects, which both platforms always follow. */
  finalUrl: string;
}

type HttpFailure = 'timeout' | 'unreachable' | 'tooLarge';

type HttpResult = { ok: true; response: HttpResponse } | { ok: false; failure: HttpFailure };

const redirectInfoSchema = z.object({ responseURL: z.url() });

function parseBody(text: string): unknown {
  try {
    // trim also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    return text;
  }
}

/**
 * Sends one uncached request. Resolves with `ok: true` for every HTTP status. Never rejects, so no
 * caller can log an axios error, which holds the credential headers.
 */
export async function sendHttpRequest(request: HttpRequest): Promise<HttpResult> {
  const { method, url, headers, body, timeoutMs = REQUEST_TIMEOUT_MS } = request;
  const controller = new AbortController();
  let failure: HttpFailure = 'unreachable';
  const abortRequest = (cause: HttpFailure): void => {
    failure = cause;
    controller.abort();
  };

  // Both limits are needed: the native timeout may be an idle timeout on iOS, and JavaScript
  // timers can pause in the background on Android.
  const deadlineTimer = setTimeout(() => abortRequest('timeout'), timeoutMs);
  try {
    const response = await axios.request<string>({
      method,
      url,
      data: body,
      headers: { 'Cache-Control': 'no-cache, no-store', ...headers },
      responseType: 'text',
      timeout: timeoutMs,
      signal: controller.signal,
      transitional: { clarifyTimeoutError: true },
      validateStatus: null,
      // The XMLHttpRequest adapter ignores maxContentLength.
      onDownloadProgress: ({ loaded, total = 0 }) => {
        if (Math.max(loaded, total) > MAX_RESPONSE_BYTES) abortRequest('tooLarge');
      },
    });
    // Progress events can count compressed bytes.
    if (response.data.length > MAX_RESPONSE_BYTES) return { ok: false, failure: 'tooLarge' };

    const finalUrl = redirectInfoSchema.safeParse(response.request).data?.responseURL ?? url;
    return {
      ok: true,
      response: { status: response.status, body: parseBody(response.data), finalUrl },
    };
  } catch (error) {
    const isNativeTimeout = isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
    return { ok: false, failure: isNativeTimeout ? 'timeout' : failure };
  } finally {
    clearTimeout(deadlineTimer);
  }
}
