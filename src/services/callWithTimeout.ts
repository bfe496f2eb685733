/** Resolves to `fallback` when `operation` throws, rejects or is still pending after `timeoutMs`. */
export async function callWithTimeout<Value>(
  operation: () => Promise<Value>,
  timeoutMs: number,
  fallback: Value,
): Promise<Value> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<Value>((resolve) => {
    timer = setTimeout(() => resolve(fallback), timeoutMs);
  });
  try {
    return await Promise.race([operation(), timeout]);
  } catch {
    return fallback;
  } finally {
    clearTimeout(timer);
  }
}
