import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useIsShortWindow } from '../hooks/useIsShortWindow';

interface SnoozeLengthsProps {
  lengthsMin: number[];
  onSelect: (lengthMin: number) => void;
}

/** Text scaling is capped, so that the longest list leaves Snooze on the smallest screen. */
export function SnoozeLengths({ lengthsMin, onSelect }: SnoozeLengthsProps): ReactElement {
  const heightClassName = useIsShortWindow() ? 'min-h-11' : 'min-h-[60px]';
  return (
    <View className="flex-row flex-wrap gap-2">
      {lengthsMin.map((lengthMin) => (
        <Pressable
          key={lengthMin}
          role="button"
          aria-label={`Snooze for ${lengthMin} min`}
          onPress={() => onSelect(lengthMin)}
          className={`grow basis-[30%] items-center justify-center rounded-control border border-border bg-surface active:opacity-70 ${heightClassName}`}
        >
          <AppText variant="large" weight="bold" maxFontSizeMultiplier={1.25}>
            {lengthMin} min
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
