import { SECOND_MS } from '../../domain/time/durations';

export const STORAGE_TIMEOUT_MS = 5 * SECOND_MS;

/** Rejects when `operation` is still pending after STORAGE_TIMEOUT_MS. It is not cancelled. */
export function applyStorageTimeout<Result>(operation: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`storage operation exceeded the timeout of ${STORAGE_TIMEOUT_MS} ms`));
    }, STORAGE_TIMEOUT_MS);
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
