/** Returns `fallback` when `call` throws, rejects or takes longer than `timeoutMs`. */
export async function callWithFallback<Value>(
  call: () => Promise<Value>,
  fallback: Value,
  timeoutMs: number,
): Promise<Value> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<Value>((resolve) => {
    timer = setTimeout(() => resolve(fallback), timeoutMs);
  });
  try {
    return await Promise.race([call(), timeout]);
  } catch {
    return fallback;
  } finally {
    clearTimeout(timer);
  }
}
