/** Runs `step` and logs an exception instead of propagating it, so that the next step still runs. */
export function runGuarded(step: () => void): void {
  try {
    step();
  } catch (error) {
    console.error('monitor step failed', error);
  }
}

/** Returns `fallback` when `call` throws. */
export function callWithFallback<Value>(call: () => Value, fallback: Value): Value {
  try {
    return call();
  } catch {
    return fallback;
  }
}

/** Resolves to true when `call` succeeds, and to false when it throws or rejects. */
export async function attemptCall(call: () => Promise<void>): Promise<boolean> {
  try {
    await call();
    return true;
  } catch {
    return false;
  }
}

/** Resolves to `fallback` when `call` throws, rejects or is still pending after `timeoutMs`. */
export async function callWithTimeout<Value>(
  call: () => Promise<Value>,
  timeoutMs: number,
  fallback: Value,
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
