import { attemptCall } from '../guardedCalls';

interface SyncedOutput<Value> {
  /** Applies `value` when it differs from the last one, or when that one may not be in effect. */
  setValue: (value: Value) => void;
  /** Makes the next setValue apply its value even if it is unchanged. */
  invalidateValue: () => void;
  /** Resolves when the latest call to the service has settled. */
  waitUntilApplied: () => Promise<void>;
}

/**
 * Keeps one device output at its target value. No call waits for an earlier one, so a call that
 * hangs blocks nothing. Without `initialValue`, the first value is always applied.
 */
export function createSyncedOutput<Value>(
  applyValue: (value: Value) => Promise<void>,
  initialValue?: Value,
): SyncedOutput<Value> {
  let targetValue = initialValue;
  let isInvalid = false;
  let latestCall = Promise.resolve();

  async function callService(value: Value): Promise<void> {
    const hasSucceeded = await attemptCall(() => applyValue(value));
    // A superseded call may have completed after the newer one and overwritten its value.
    if (!hasSucceeded || value !== targetValue) isInvalid = true;
  }

  return {
    setValue: (value) => {
      if (value === targetValue && !isInvalid) return;
      targetValue = value;
      isInvalid = false;
      latestCall = callService(value);
    },
    invalidateValue: () => {
      isInvalid = true;
    },
    waitUntilApplied: () => latestCall,
  };
}
