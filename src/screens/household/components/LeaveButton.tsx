import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { SAVE_FAILED_MESSAGE, showToast } from '../../../components/toast';
import { useMonitorMode } from '../../../hooks/useMonitorMode';
import { useRuntime } from '../../../hooks/useRuntime';

const LEAVE_MESSAGES = {
  lastPhone: 'This is its only phone, so the household and its invite code will be deleted.',
  otherPhones:
    'Unanswered alerts will no longer pass between this phone and the others. You can join again with the invite code.',
};

export function LeaveButton({ isLastPhone }: { isLastPhone: boolean }): ReactElement {
  const { householdSync, monitor } = useRuntime();
  const isOnStandby = useMonitorMode() === 'standby';
  const [isConfirming, setIsConfirming] = useState(false);
  const message = LEAVE_MESSAGES[isLastPhone ? 'lastPhone' : 'otherPhones'];

  async function leaveHousehold(): Promise<void> {
    setIsConfirming(false);
    try {
      await householdSync.leaveHousehold();
      showToast('You left the household');
      // Nothing can ring a phone on standby once it has no household.
      if (isOnStandby) monitor.endNight();
    } catch {
      showToast(SAVE_FAILED_MESSAGE);
    }
  }

  return (
    <>
      <Button label="Leave household" variant="secondary" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Leave the household?"
        message={isOnStandby ? `Standby will end. ${message}` : message}
        confirmLabel="Leave"
        cancelLabel="Stay"
        onConfirm={() => void leaveHousehold()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
