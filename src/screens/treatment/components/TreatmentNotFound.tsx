import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';

export function TreatmentNotFound(): ReactElement {
  return (
    <Screen footer={<Button label="Open History" onPress={() => router.dismissTo('/history')} />}>
      <EmptyState
        icon={SearchX}
        title="That treatment isn’t here"
        detail="It may have been deleted. History lists everything logged on this phone."
      />
    </Screen>
  );
}
