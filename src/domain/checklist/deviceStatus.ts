/** The state of this phone as last read. Null means unknown: not read yet, or the read failed. */
export interface DeviceStatus {
  /** `level` is 0..1. */
  battery: { level: number | null; charging: boolean | null };
  /** 0..1, of the stream that the alarm plays on. */
  volume: number | null;
  ringerMode: 'normal' | 'vibrate' | 'silent' | 'hidden' | null;
  notificationPermission: {
    status: 'granted' | 'denied' | 'undetermined';
    criticalAlerts: 'granted' | 'denied' | 'unsupported' | 'notApplicable';
    doNotDisturb: 'off' | 'on' | 'totalSilence';
  } | null;
  /** `notApplicable` on a platform that has no battery optimization (iOS). */
  backgroundExemption: 'exempt' | 'notExempt' | 'notApplicable' | null;
}

export const UNKNOWN_DEVICE_STATUS: DeviceStatus = {
  battery: { level: null, charging: null },
  volume: null,
  ringerMode: null,
  notificationPermission: null,
  backgroundExemption: null,
};
