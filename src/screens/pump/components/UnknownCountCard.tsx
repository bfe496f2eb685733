import Droplets from 'lucide-react-native/icons/droplets';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';

const EMPTY_STATES = {
  noSnapshot: {
    icon: Droplets,
    title: 'How much is in the pump?',
    detail: 'Enter the units it shows. Each dose you log counts down from there. Basal doesn’t.',
  },
  unreadableTreatment: {
    icon: FileWarning,
    title: 'The count is unknown',
    detail: 'A saved treatment can’t be read. Enter the units the pump shows to start again.',
  },
};

interface UnknownCountCardProps {
  cause: keyof typeof EMPTY_STATES;
  onUpdateFromPump: () => void;
}

export function UnknownCountCard({ cause, onUpdateFromPump }: UnknownCountCardProps): ReactElement {
  return (
    <Card header={{ title: 'Insulin count', icon: Syringe }}>
      <View className="px-4 pb-4">
        <View className="-mb-6">
          <EmptyState {...EMPTY_STATES[cause]} />
        </View>
        <Button label="Update from pump" size="small" onPress={onUpdateFromPump} />
      </View>
    </Card>
  );
}
