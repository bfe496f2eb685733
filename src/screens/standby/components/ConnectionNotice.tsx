import { router } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/Notice';
import { useHousehold } from '../../../hooks/useHousehold';

/** Explains why no push can reach this phone. */
export function ConnectionNotice(): ReactElement {
  const isMember = useHousehold((state) => state.membership !== null);
  const wasRemoved = useHousehold((state) => state.wasRemoved);

  if (isMember) {
    return (
      <Notice
        status="fail"
        icon={WifiOff}
        title="Can’t reach your household"
        detail="Check this phone’s connection. Emberwatch keeps trying."
      />
    );
  }
  return (
    <Notice
      status="fail"
      icon={UserX}
      title={wasRemoved ? 'This phone was removed' : 'This phone has no household'}
      detail="Ask the other carer for the invite code."
      action={{ label: 'Join', onPress: () => router.push('/household') }}
    />
  );
}
