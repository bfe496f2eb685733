import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow } from './ListRow';

const THUMB_TRAVEL_PX = 20;
const THUMB_DURATION_MS = 150;

interface SwitchRowProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A Card row that toggles as a whole. Its switch is drawn from tokens to stay dim at night. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL_PX : 0, { duration: THUMB_DURATION_MS }) },
    ],
  }));

  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="active:opacity-60"
    >
      <ListRow
        {...rowProps}
        trailing={
          <View
            className={`w-[50px] rounded-full p-[3px] ${isOn ? 'bg-buttonFill' : 'bg-switchTrack'}`}
          >
            <Animated.View style={[{ alignSelf: 'flex-start' }, thumbStyle]}>
              <View className="h-6 w-6 rounded-full bg-buttonText" />
            </Animated.View>
          </View>
        }
      />
    </Pressable>
  );
}
