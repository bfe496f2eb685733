import { createFailure, createPass, createWarning, type CheckOutcome } from './checkRow';
import type { DeviceStatus } from './deviceStatus';

export function evaluateNotifications(
  permission: DeviceStatus['notificationPermission'],
): CheckOutcome {
  if (permission === null) {
    return createWarning({
      detail: 'Couldn’t read the permission',
      hint: 'Check in the phone’s settings that notifications are on.',
      fixAction: 'openAppSettings',
    });
  }
  if (permission.status === 'undetermined') {
    return createFailure({
      detail: 'Not allowed yet',
      hint: 'They warn you when the screen is off or monitoring stops.',
      fixAction: 'requestPermission',
      causeKey: 'undetermined',
    });
  }
  if (permission.status === 'denied') {
    return createFailure({
      detail: 'Turned off or silenced for Emberwatch',
      hint: 'Turn on notifications and their sounds, or you won’t hear if monitoring stops.',
      fixAction: 'openAppSettings',
      causeKey: 'denied',
    });
  }
  if (permission.criticalAlerts === 'denied') {
    return createFailure({
      detail: 'Critical Alerts are turned off',
      hint: 'Turn them on so that warnings get past silent mode and Focus.',
      fixAction: 'openAppSettings',
      causeKey: 'criticalAlertsDenied',
    });
  }
  if (permission.criticalAlerts === 'unsupported') {
    return createWarning({
      detail: 'Allowed, but this version has no Critical Alerts',
      hint: 'Keep silent mode off and Time Sensitive notifications on.',
      fixAction: 'openAppSettings',
    });
  }
  return createPass('Allowed');
}

/** Returns null on a platform that has no battery optimization. */
export function evaluateBackground(
  exemption: DeviceStatus['backgroundExemption'],
): CheckOutcome | null {
  if (exemption === 'notApplicable') return null;
  if (exemption === 'exempt') return createPass('Battery saving won’t stop it');
  return createWarning({
    detail: exemption === null ? 'Couldn’t read the battery setting' : 'Battery saving may stop it',
    hint: 'Set Emberwatch to Unrestricted or Not optimised.',
    fixAction: 'openBatterySettings',
  });
}
