import type { AudioStatus } from 'expo-audio';

type MockStatus = Pick<AudioStatus, 'playing' | 'error'>;

interface MockAudioPlayer {
  playing: boolean;
  loop: boolean;
  volume: number;
  play: jest.Mock;
  pause: jest.Mock;
  remove: jest.Mock;
  release: jest.Mock;
  addListener: (eventName: string, listener: (status: MockStatus) => void) => void;
  /** Applies `status` and emits it as a playbackStatusUpdate event. */
  emitStatus: (status: Partial<MockStatus>) => void;
}

/** Creates the part of expo-audio's AudioPlayer that the adapters use. */
export function createMockAudioPlayer(): MockAudioPlayer {
  let statusListener: ((status: MockStatus) => void) | undefined;
  const player: MockAudioPlayer = {
    playing: false,
    loop: false,
    volume: 1,
    play: jest.fn(() => (player.playing = true)),
    pause: jest.fn(() => (player.playing = false)),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: (eventName, listener) => {
      if (eventName === 'playbackStatusUpdate') statusListener = listener;
    },
    emitStatus: ({ playing = player.playing, error = null }) => {
      player.playing = playing;
      statusListener?.({ playing, error });
    },
  };
  return player;
}
