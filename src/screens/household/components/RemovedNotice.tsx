import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/Notice';
import { SAVE_FAILED_MESSAGE, showToast } from '../../../components/toast';
import { useHousehold } from '../../../hooks/useHousehold';

export function RemovedNotice(): ReactElement | null {
  const wasRemoved = useHousehold((state) => state.wasRemoved);
  const saveEnrollment = useHousehold((state) => state.saveEnrollment);
  if (!wasRemoved) return null;

  return (
    <Notice
      status="warn"
      icon={UserX}
      title="This phone was removed"
      detail="Alerts no longer pass between it and the other phones. To join again, ask for the invite code."
      onDismiss={() => {
        saveEnrollment({ wasRemoved: false }).catch(() => showToast(SAVE_FAILED_MESSAGE));
      }}
    />
  );
}
