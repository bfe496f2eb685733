import type { StorageService } from '../../services/deviceServices';
import { createSerialQueue, type SerialQueue } from './serialQueue';
import { applyStorageTimeout } from './storageTimeout';

/** Stores `text` under `key`, or removes `key` when `text` is null. */
type OrderedWriter = (key: string, text: string | null) => Promise<void>;

interface KeyState {
  enqueue: SerialQueue;
  lastWriteNumber: number;
  /** The newest write that has completed. */
  committedWrite: { writeNumber: number; text: string | null } | null;
}

/**
 * Serializes the writes of each key. A write that times out releases the queue but cannot be
 * cancelled, so when it completes after a newer write, the newer value is written again.
 */
export function createOrderedWriter(backend: StorageService): OrderedWriter {
  const keyStates = new Map<string, KeyState>();

  function getKeyState(key: string): KeyState {
    const state = keyStates.get(key) ?? {
      enqueue: createSerialQueue(),
      lastWriteNumber: 0,
      committedWrite: null,
    };
    keyStates.set(key, state);
    return state;
  }

  async function performWrite(
    key: string,
    text: string | null,
    writeNumber: number,
  ): Promise<void> {
    await (text === null ? backend.removeItem(key) : backend.setItem(key, text));
    const state = getKeyState(key);
    if (state.committedWrite && state.committedWrite.writeNumber > writeNumber) {
      await state.enqueue(() => repeatCommittedWrite(key));
    } else {
      state.committedWrite = { writeNumber, text };
    }
  }

  async function repeatCommittedWrite(key: string): Promise<void> {
    const { committedWrite } = getKeyState(key);
    if (!committedWrite) return;
    await applyStorageTimeout(performWrite(key, committedWrite.text, committedWrite.writeNumber));
  }

  return (key, text) => {
    const state = getKeyState(key);
    state.lastWriteNumber += 1;
    const writeNumber = state.lastWriteNumber;
    return state.enqueue(() => applyStorageTimeout(performWrite(key, text, writeNumber)));
  };
}
