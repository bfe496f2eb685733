import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

export function EmptyHistory(): ReactElement {
  return (
    <EmptyState
      icon={History}
      title="Nothing here yet"
      detail="Each night will appear here with its alerts and the treatments you log on this phone."
    >
      <Button label="Log a treatment" icon={Plus} onPress={() => router.navigate('/treatment')} />
    </EmptyState>
  );
}
