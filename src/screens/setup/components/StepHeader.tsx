import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

const STEP_NUMBERS = [1, 2] as const;

interface StepHeaderProps {
  stepNumber: (typeof STEP_NUMBERS)[number];
  title: string;
  onBack: () => void;
}

export function StepHeader({ stepNumber, title, onBack }: StepHeaderProps): ReactElement {
  const subtitle = `Step ${stepNumber} of ${STEP_NUMBERS.length}`;
  useAnnouncement(`${subtitle}: ${title}`);
  return (
    <View>
      <View className="-ml-3 -mt-2 flex-row items-center gap-1.5">
        <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={onBack} />
        {STEP_NUMBERS.map((number) => (
          <View
            key={number}
            className={`h-1 flex-1 rounded-full ${number <= stepNumber ? 'bg-accent' : 'bg-border'}`}
          />
        ))}
      </View>
      <ScreenHeader title={title} subtitle={subtitle} />
    </View>
  );
}
