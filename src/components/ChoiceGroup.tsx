import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface ChoiceGroupProps<Value> {
  accessibilityLabel: string;
  choices: readonly Choice<Value>[];
  /** Null when no choice is selected. */
  value: Value | null;
  onChange: (value: Value) => void;
  /** `row` fits as many choices on a line as their labels allow. `grid` puts two on a line. */
  layout?: 'row' | 'grid';
}

const LAYOUT_CLASS_NAMES = { row: 'min-h-[46px]', grid: 'min-h-[54px] basis-[45%]' };

/** A group of radio buttons drawn as tiles. */
export function ChoiceGroup<Value extends string | number>({
  accessibilityLabel,
  choices,
  value,
  onChange,
  layout = 'row',
}: ChoiceGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} className="flex-row flex-wrap gap-2">
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        const color = isSelected ? 'buttonText' : 'text';
        const fillClassName = isSelected
          ? 'border-accent bg-buttonFill'
          : 'border-border bg-surface';
        return (
          <Pressable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={choice.label}
            onPress={() => onChange(choice.value)}
            className={`min-w-11 grow flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-control border px-2 py-1.5 active:opacity-70 ${LAYOUT_CLASS_NAMES[layout]} ${fillClassName}`}
          >
            {choice.icon && <Icon icon={choice.icon} color={color} />}
            <AppText weight="bold" color={color} className="shrink text-center">
              {choice.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
