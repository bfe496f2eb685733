import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useProfile } from '../../hooks/useSettings';

export function NotFoundScreen(): ReactElement {
  const homeRoute = useProfile() === null ? '/welcome' : '/';
  return (
    <Screen footer={<Button label="Open Emberwatch" onPress={() => router.dismissTo(homeRoute)} />}>
      <EmptyState
        icon={Unlink}
        title="That link doesn’t lead anywhere"
        detail="It may be old or mistyped. Your settings and alarms haven’t changed."
      />
    </Screen>
  );
}
