import { SECOND_MS } from '../domain/time/durations';

const TEST_SOUND_DURATION_MS = 4 * SECOND_MS;
const CHECK_INTERVAL_MS = SECOND_MS;

interface TestSoundDependencies {
  /** Called when `isActive` may have changed. */
  onChange: () => void;
  isToneFailing: () => boolean;
}

interface TestSound {
  playSound: () => Promise<void>;
  isActive: () => boolean;
}

export function createTestSound({ onChange, isToneFailing }: TestSoundDependencies): TestSound {
  let activeCount = 0;

  async function playSound(): Promise<void> {
    activeCount += 1;
    onChange();
    try {
      for (let playedMs = 0; playedMs < TEST_SOUND_DURATION_MS; playedMs += CHECK_INTERVAL_MS) {
        await new Promise((resolve) => setTimeout(resolve, CHECK_INTERVAL_MS));
        if (isToneFailing()) throw new Error('test sound failed: the audio player is not playing');
      }
    } finally {
      activeCount -= 1;
      onChange();
    }
  }

  return { playSound, isActive: () => activeCount > 0 };
}
