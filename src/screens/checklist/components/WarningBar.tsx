import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { STATUS_APPEARANCES } from '../../../components/statusAppearance';
import type { CheckRow } from '../../../domain/checklist/checkRow';

interface WarningBarProps {
  warningRows: readonly CheckRow[];
  onShowRow: (row: CheckRow) => void;
}

/** Names one warning, whose row may be off screen. A press shows that row and names the next. */
export function WarningBar({ warningRows, onShowRow }: WarningBarProps): ReactElement | null {
  const [pressCount, setPressCount] = useState(0);
  const index = pressCount % warningRows.length;
  const row = warningRows[index];
  if (!row) return null;

  const { icon, color, fillClassName } = STATUS_APPEARANCES.warn;
  const position = warningRows.length > 1 ? ` ${index + 1} of ${warningRows.length}` : '';
  return (
    <Pressable
      role="button"
      aria-label={`Show note${position}: ${row.title}. ${row.detail}`}
      onPress={() => {
        onShowRow(row);
        setPressCount(pressCount + 1);
      }}
      className={`min-h-11 flex-row items-center gap-2.5 rounded-control px-3.5 py-1.5 active:opacity-70 ${fillClassName}`}
    >
      <Icon icon={icon} color={color} />
      <View className="flex-1">
        <AppText variant="caption" color={color} numberOfLines={1}>
          {`Note${position} · ${row.title}`}
        </AppText>
        <AppText variant="detail" weight="semibold" numberOfLines={2} isTabular>
          {row.detail}
        </AppText>
      </View>
      <AppText variant="detail" weight="bold" color={color}>
        Show
      </AppText>
    </Pressable>
  );
}
