import { writeFileSync } from 'node:fs';

import { encodeWav } from './encodeWav';

const OUTPUT_DIRECTORY = 'assets/sounds';
const SAMPLE_RATE_HZ = 22_050;
const PEAK_AMPLITUDE = 0.95;

const LOOP_DURATION_SEC = 4;
/** iOS plays its default sound in place of a notification sound of 30 s or more. */
const NOTIFICATION_LOOP_COUNT = 6;
const SILENCE_DURATION_SEC = 4;

/** A gradual attack keeps the tone from startling at 10 % volume. */
const ATTACK_SEC = 0.03;
const RELEASE_SEC = 0.14;
const DECAY_PER_SEC = 0.7;
const OCTAVE_AMPLITUDE = 0.18;

/** Phone speakers are most efficient from about 0.8 to 3 kHz, which also bounds the partials. */
const MAX_PARTIAL_HZ = 3000;
const PITCH_HZ = { A5: 880, D6: 1174.66, E6: 1318.51, FSharp6: 1479.98, A6: 1760, D7: 2349.32 };

interface Note {
  startSec: number;
  durationSec: number;
  frequencyHz: number;
}

/** Two rising phrases. Every note ends inside the loop, so the loop point is at zero amplitude. */
const NOTES: Note[] = [
  { startSec: 0, durationSec: 0.36, frequencyHz: PITCH_HZ.A5 },
  { startSec: 0.3, durationSec: 0.36, frequencyHz: PITCH_HZ.D6 },
  { startSec: 0.6, durationSec: 0.36, frequencyHz: PITCH_HZ.E6 },
  { startSec: 0.9, durationSec: 0.8, frequencyHz: PITCH_HZ.A6 },
  { startSec: 2, durationSec: 0.36, frequencyHz: PITCH_HZ.D6 },
  { startSec: 2.3, durationSec: 0.36, frequencyHz: PITCH_HZ.FSharp6 },
  { startSec: 2.6, durationSec: 0.36, frequencyHz: PITCH_HZ.A6 },
  { startSec: 2.9, durationSec: 0.8, frequencyHz: PITCH_HZ.D7 },
];

/** Returns a raised-cosine gain: 0 when progress <= 0, and 1 when progress >= 1. */
function calculateFade(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, progress)))) / 2;
}

function calculateNoteSample(note: Note, timeSec: number): number {
  const elapsedSec = timeSec - note.startSec;
  const envelope =
    calculateFade(elapsedSec / ATTACK_SEC) *
    calculateFade((note.durationSec - elapsedSec) / RELEASE_SEC) *
    Math.exp(-DECAY_PER_SEC * elapsedSec);
  const phase = 2 * Math.PI * note.frequencyHz * elapsedSec;
  const octaveAmplitude = 2 * note.frequencyHz <= MAX_PARTIAL_HZ ? OCTAVE_AMPLITUDE : 0;
  return envelope * (Math.sin(phase) + octaveAmplitude * Math.sin(2 * phase));
}

function synthesizeLoop(): number[] {
  const samples = Array.from({ length: LOOP_DURATION_SEC * SAMPLE_RATE_HZ }, (_, index) =>
    NOTES.reduce((sum, note) => sum + calculateNoteSample(note, index / SAMPLE_RATE_HZ), 0),
  );
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);
}

function writeSound(fileName: string, samples: number[]): void {
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, encodeWav(samples, SAMPLE_RATE_HZ));
}

const loop = synthesizeLoop();
writeSound('alert_tone.wav', loop);
writeSound(
  'alert_notification.wav',
  Array.from({ length: NOTIFICATION_LOOP_COUNT }, () => loop).flat(),
);
writeSound('silence.wav', new Array<number>(SILENCE_DURATION_SEC * SAMPLE_RATE_HZ).fill(0));
