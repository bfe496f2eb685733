import { convertToPercent } from '../../domain/checklist/percent';
import { SECOND_MS } from '../../domain/time/durations';
import { callWithTimeout } from '../../services/callWithTimeout';
import type { VolumeService } from '../../services/deviceServices';
import { attemptCall } from '../guardedCalls';

const CALL_TIMEOUT_MS = SECOND_MS;

interface SystemVolumeOutput {
  /** Raises the system volume to `minVolume` if it is lower. Null restores the carer's volume. */
  setMinVolume: (minVolume: number | null) => void;
  /** Returns true when the last attempt to raise the volume failed. */
  isFailing: () => boolean;
}

export function createSystemVolumeOutput(service: VolumeService): SystemVolumeOutput {
  let volumeToRestore: number | null = null;
  let hasRaiseFailed = false;
  let isBusy = false;

  function writeVolume(volume: number): Promise<boolean> {
    const attemptWrite = (): Promise<boolean> => attemptCall(() => service.setVolume(volume));
    return callWithTimeout(attemptWrite, CALL_TIMEOUT_MS, false);
  }

  /** An unreadable volume could be 0, so it is treated as too low. */
  async function raiseVolume(minVolume: number): Promise<void> {
    const volume = await callWithTimeout(() => service.getVolume(), CALL_TIMEOUT_MS, null);
    if (volume !== null && convertToPercent(volume) >= convertToPercent(minVolume)) {
      hasRaiseFailed = false;
      return;
    }
    volumeToRestore ??= volume;
    hasRaiseFailed = !(await writeVolume(minVolume));
  }

  /** Makes one attempt: a failure leaves the phone louder, which is safe. */
  async function restoreVolume(): Promise<void> {
    const volume = volumeToRestore;
    volumeToRestore = null;
    hasRaiseFailed = false;
    if (volume !== null) await writeVolume(volume);
  }

  return {
    setMinVolume: (minVolume) => {
      if (isBusy) return;
      isBusy = true;
      void (minVolume === null ? restoreVolume() : raiseVolume(minVolume)).finally(() => {
        isBusy = false;
      });
    },
    isFailing: () => hasRaiseFailed,
  };
}
