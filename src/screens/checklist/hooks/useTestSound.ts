import { useState } from 'react';

import {
  createSoundConfirmation,
  type SoundConfirmation,
} from '../../../domain/checklist/confirmations';
import { useRuntime } from '../../../hooks/useRuntime';

type Playback =
  | { status: 'playing' | 'notHeard' | 'failed' }
  | { status: 'played'; confirmation: SoundConfirmation };

export interface TestSound {
  isOpen: boolean;
  status: Playback['status'];
  /** Opens the sheet and plays the tone. */
  playSound: () => void;
  confirmHeard: () => void;
  reportNotHeard: () => void;
  closeSheet: () => void;
}

/** `onResult` receives null when the tone did not play or was not heard. */
export function useTestSound(onResult: (sound: SoundConfirmation | null) => void): TestSound {
  const { services, stores, monitor } = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  const [playback, setPlayback] = useState<Playback>({ status: 'playing' });

  function recordFailure(status: 'notHeard' | 'failed'): void {
    setPlayback({ status });
    onResult(null);
  }

  function recordPlayback(): void {
    const device = stores.deviceStatus.getState();
    const confirmation = createSoundConfirmation(device, services.clock.getTime());
    setPlayback({ status: 'played', confirmation });
  }

  return {
    isOpen,
    status: playback.status,
    playSound: () => {
      setIsOpen(true);
      setPlayback({ status: 'playing' });
      monitor.playTestSound().then(recordPlayback, () => recordFailure('failed'));
    },
    confirmHeard: () => {
      if (playback.status === 'played') onResult(playback.confirmation);
      setIsOpen(false);
    },
    reportNotHeard: () => recordFailure('notHeard'),
    closeSheet: () => setIsOpen(false),
  };
}
