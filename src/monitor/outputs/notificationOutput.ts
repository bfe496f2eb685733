import { shallow } from 'zustand/vanilla/shallow';

import { SECOND_MS } from '../../domain/time/durations';
import type { AlertNotification, NotificationService } from '../../services/deviceServices';
import type { NotificationContent } from './notificationContent';
import { createSyncedOutput } from './syncedOutput';

const AUDIBLE_REPEAT_INTERVAL_MS = 15 * SECOND_MS;

interface NotificationOutput {
  /** Shows `content`, and repeats it with sound while `isAudible`. Null dismisses it. */
  setContent: (content: NotificationContent | null, isAudible: boolean, now: number) => void;
  waitUntilApplied: () => Promise<void>;
}

export function createNotificationOutput(notifications: NotificationService): NotificationOutput {
  const output = createSyncedOutput<AlertNotification | null>((notification) =>
    notification ? notifications.showAlert(notification) : notifications.dismissAlert(),
  );
  let shownContent: NotificationContent | null = null;
  let notification: AlertNotification | null = null;
  let lastAudibleAt = -Infinity;

  return {
    // An audible notification is not replaced merely to make it silent: that would cut its sound.
    setContent: (content, isAudible, now) => {
      const isRepeatDue = isAudible && Math.abs(now - lastAudibleAt) >= AUDIBLE_REPEAT_INTERVAL_MS;
      if (isRepeatDue || !shallow(content, shownContent)) {
        shownContent = content;
        notification = content && { ...content, isAudible };
        lastAudibleAt = notification?.isAudible ? now : -Infinity;
      }
      output.setValue(notification);
    },
    waitUntilApplied: output.waitUntilApplied,
  };
}
