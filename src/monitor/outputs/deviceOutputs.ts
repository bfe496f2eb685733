import { SECOND_MS } from '../../domain/time/durations';
import { callWithTimeout } from '../../services/callWithTimeout';
import type { DeviceServices } from '../../services/deviceServices';
import type { NotificationContent } from './notificationContent';
import { createNotificationOutput } from './notificationOutput';
import { createSyncedOutput } from './syncedOutput';
import { createSystemVolumeOutput } from './systemVolumeOutput';
import { createToneOutput } from './toneOutput';

const FULL_BRIGHTNESS = 1;
const MIN_BRIGHTNESS = 0.01;
const TEST_SOUND_VOLUME = 1;
const NOTIFICATION_TIMEOUT_MS = 5 * SECOND_MS;

interface OutputTargets {
  /** Null unless in a night or on standby. Each new value reschedules the watchdog. */
  completedCycleAt: number | null;
  /** 0 in the silent stage of a ramp; null when nothing rings. */
  alarmVolume: number | null;
  minVolume: number;
  isTestSoundActive: boolean;
  notification: NotificationContent | null;
  /** Makes the notification audible even when the tone plays or is not due yet. */
  forcesAudibleNotification: boolean;
}

interface DeviceOutputs {
  /** Drives every output towards `targets`. Never throws, and waits for no service. */
  applyTargets: (targets: OutputTargets, now: number) => { isSoundFailing: boolean };
  /**
   * Call when the app becomes visible. A recreated Android activity has lost its brightness and
   * keep-awake flag, and an earlier process can have left its watchdog and background task.
   */
  invalidateOnForeground: () => void;
  isToneFailing: (now: number) => boolean;
  waitForNotification: () => Promise<void>;
}

function getBrightness({ alarmVolume, completedCycleAt }: OutputTargets): number | null {
  if (alarmVolume !== null) return FULL_BRIGHTNESS;
  return completedCycleAt === null ? null : MIN_BRIGHTNESS;
}

/** The background service calls `onBackgroundTick` on its native events. */
export function createDeviceOutputs(
  services: DeviceServices,
  onBackgroundTick: () => void,
): DeviceOutputs {
  const { screen, background, notifications } = services;
  const tone = createToneOutput(services.audio);
  const systemVolume = createSystemVolumeOutput(services.volume);
  const notification = createNotificationOutput(notifications);
  const brightness = createSyncedOutput<number | null>(
    (value) => (value === null ? screen.restoreBrightness() : screen.setBrightness(value)),
    null,
  );
  const keepAwake = createSyncedOutput<boolean>(
    (isActive) => (isActive ? screen.activateKeepAwake() : screen.deactivateKeepAwake()),
    false,
  );
  // These two outlive the process. A background launch that cannot read the stored night must not
  // cancel them, so only invalidateOnForeground resets them.
  const backgroundService = createSyncedOutput<boolean>(
    (isActive) =>
      isActive ? background.startKeepAlive(onBackgroundTick) : background.stopKeepAlive(),
    false,
  );
  const watchdog = createSyncedOutput<number | null>(
    (completedCycleAt) =>
      completedCycleAt === null ? notifications.cancelWatchdog() : notifications.scheduleWatchdog(),
    null,
  );

  function applySound(targets: OutputTargets, now: number): boolean {
    const alarmVolume = targets.alarmVolume ?? 0;
    const isAlarmSounding = alarmVolume > 0;
    const testVolume = targets.isTestSoundActive ? TEST_SOUND_VOLUME : 0;
    tone.setVolume(isAlarmSounding ? alarmVolume : testVolume, now);
    systemVolume.setMinVolume(isAlarmSounding ? targets.minVolume : null);
    return isAlarmSounding && (tone.isFailing(now) || systemVolume.isFailing());
  }

  function applyTargets(targets: OutputTargets, now: number): { isSoundFailing: boolean } {
    const isSoundFailing = applySound(targets, now);
    const isAudible = isSoundFailing || targets.forcesAudibleNotification;
    notification.setContent(targets.notification, isAudible, now);

    const isActive = targets.completedCycleAt !== null || targets.alarmVolume !== null;
    brightness.setValue(getBrightness(targets));
    keepAwake.setValue(isActive);
    watchdog.setValue(targets.completedCycleAt);

    // A paused Android app runs no timers, so even a test sound needs the service in order to end.
    const needsTimers = isActive || targets.isTestSoundActive;
    // Each start restarts whichever background mechanism has stopped.
    if (needsTimers) backgroundService.invalidateValue();
    backgroundService.setValue(needsTimers);
    return { isSoundFailing };
  }

  return {
    applyTargets,
    invalidateOnForeground: () => {
      [brightness, keepAwake, backgroundService, watchdog].forEach((output) =>
        output.invalidateValue(),
      );
    },
    isToneFailing: tone.isFailing,
    waitForNotification: () =>
      callWithTimeout(notification.waitUntilApplied, NOTIFICATION_TIMEOUT_MS, undefined),
  };
}
