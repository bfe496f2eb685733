import { createFailure, createPass, createWarning, type CheckOutcome } from './checkRow';
import type { DeviceStatus } from './deviceStatus';
import { convertToPercent } from './percent';

export function evaluateSilentMode(device: DeviceStatus, isSoundConfirmed: boolean): CheckOutcome {
  const { ringerMode } = device;
  const doNotDisturb = device.notificationPermission?.doNotDisturb ?? null;

  if (doNotDisturb === 'totalSilence') {
    return createFailure({
      detail: 'Do Not Disturb is blocking all sound',
      hint: 'Turn it off, or let it allow alarms and media.',
      fixAction: 'openSoundSettings',
      causeKey: 'totalSilence',
    });
  }
  if (ringerMode === 'silent' || ringerMode === 'vibrate') {
    return createFailure({
      detail: `This phone is on ${ringerMode}`,
      hint: 'Turn the ringer on for the night.',
      fixAction: 'openSoundSettings',
      causeKey: ringerMode,
    });
  }
  if (isSoundConfirmed) return createPass('You heard the test sound');
  if (doNotDisturb === 'on') {
    return createWarning({
      detail: 'Do Not Disturb is on',
      hint: 'Play the test sound to be sure an alarm gets through.',
      fixAction: 'testSound',
    });
  }
  if (ringerMode === 'normal' && doNotDisturb === 'off') return createPass('The ringer is on');
  return createWarning({
    detail: 'Can’t tell if this phone is on silent',
    hint: 'Turn silent mode off, then play the test sound.',
    fixAction: 'testSound',
  });
}

export function evaluateVolume(volume: number | null, minVolume: number): CheckOutcome {
  const minPercent = convertToPercent(minVolume);
  if (volume === null) {
    return createWarning({
      detail: 'Couldn’t read the volume',
      hint: `Turn it up to at least ${minPercent}% with the side buttons.`,
      fixAction: 'checkAgain',
    });
  }

  const percent = convertToPercent(volume);
  if (percent < minPercent) {
    return createFailure({
      detail: `${percent}%, below your ${minPercent}% minimum`,
      hint: 'Turn it up so that an alarm wakes you.',
      fixAction: 'raiseVolume',
      causeKey: 'belowMinimum',
    });
  }
  const comparison = percent === minPercent ? 'at' : 'above';
  return createPass(`${percent}%, ${comparison} your ${minPercent}% minimum`);
}
