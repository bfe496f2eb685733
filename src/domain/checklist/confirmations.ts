import { HOUR_MS } from '../time/durations';
import type { CheckKey, CheckRow } from './checkRow';
import type { DeviceStatus } from './deviceStatus';
import { convertToPercent } from './percent';

/** Limits a confirmation to one bedtime, even when the app stays open and no night is started. */
const CONFIRMATION_LIFETIME_MS = HOUR_MS;

/** "Continue anyway" on one failing row. */
interface FailureConfirmation {
  key: CheckKey;
  causeKey: string | null;
  confirmedAt: number;
}

/** "I heard it", with the conditions under which the test sound played. */
export interface SoundConfirmation {
  volume: number | null;
  wasDoNotDisturbOn: boolean;
  playedAt: number;
}

export interface Confirmations {
  failures: readonly FailureConfirmation[];
  sound: SoundConfirmation | null;
}

export const NO_CONFIRMATIONS: Confirmations = { failures: [], sound: null };

function isExpired(at: number, now: number): boolean {
  // The absolute value also expires a confirmation after the clock was set back.
  return Math.abs(now - at) >= CONFIRMATION_LIFETIME_MS;
}

function isDoNotDisturbOn({ notificationPermission }: DeviceStatus): boolean {
  return notificationPermission !== null && notificationPermission.doNotDisturb !== 'off';
}

function coversRow(confirmation: FailureConfirmation, row: CheckRow): boolean {
  return confirmation.key === row.key && confirmation.causeKey === row.causeKey;
}

export function createSoundConfirmation(device: DeviceStatus, now: number): SoundConfirmation {
  return { volume: device.volume, wasDoNotDisturbOn: isDoNotDisturbOn(device), playedAt: now };
}

/** Returns false once `sound` has expired or the phone has become quieter than during playback. */
export function isSoundConfirmed(
  sound: SoundConfirmation | null,
  device: DeviceStatus,
  now: number,
): boolean {
  if (sound === null || isExpired(sound.playedAt, now)) return false;
  if (isDoNotDisturbOn(device) && !sound.wasDoNotDisturbOn) return false;
  return convertToPercent(device.volume ?? 0) >= convertToPercent(sound.volume ?? 0);
}

export function isFailureConfirmed(
  row: CheckRow,
  { failures }: Confirmations,
  now: number,
): boolean {
  return (
    row.status === 'fail' &&
    failures.some((failure) => coversRow(failure, row) && !isExpired(failure.confirmedAt, now))
  );
}

export function removeFailureConfirmation(
  confirmations: Confirmations,
  key: CheckKey,
): Confirmations {
  return { ...confirmations, failures: confirmations.failures.filter((item) => item.key !== key) };
}

export function addFailureConfirmation(
  confirmations: Confirmations,
  { key, causeKey }: CheckRow,
  now: number,
): Confirmations {
  const { failures, sound } = removeFailureConfirmation(confirmations, key);
  return { failures: [...failures, { key, causeKey, confirmedAt: now }], sound };
}

/**
 * Drops the confirmations that do not apply to the evaluated `rows`, so that a failure which
 * returns needs a new one. Returns `confirmations` itself when none has lapsed.
 */
export function removeLapsedConfirmations(
  confirmations: Confirmations,
  rows: readonly CheckRow[],
  device: DeviceStatus,
  now: number,
): Confirmations {
  const failures = confirmations.failures.filter(({ key }) =>
    rows.some((row) => row.key === key && row.status === 'confirmed'),
  );
  const sound = isSoundConfirmed(confirmations.sound, device, now) ? confirmations.sound : null;
  const isUnchanged =
    failures.length === confirmations.failures.length && sound === confirmations.sound;
  return isUnchanged ? confirmations : { failures, sound };
}
