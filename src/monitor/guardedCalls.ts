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
