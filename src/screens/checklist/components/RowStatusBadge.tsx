import type { LucideIcon } from 'lucide-react-native';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { STATUS_APPEARANCES } from '../../../components/statusAppearance';
import type { CheckStatus } from '../../../domain/checklist/checkResult';
import type { RowStatus } from '../../../domain/checklist/checkRow';
import type { ColorToken } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeProvider';

const ENTERING_DURATION_MS = 200;

export const ROW_STATUS_LABELS: Record<RowStatus, string> = {
  pass: 'OK',
  warn: 'Note',
  fail: 'Fix',
  confirmed: 'Accepted',
  checking: 'Not checked yet',
};

const APPEARANCES: Record<CheckStatus, { icon: LucideIcon; color: ColorToken }> = {
  ...STATUS_APPEARANCES,
  confirmed: { icon: UserCheck, color: 'warn' },
};

export function RowStatusBadge({ status }: { status: RowStatus }): ReactElement {
  const { colors } = useTheme();
  if (status === 'checking') {
    return (
      <View aria-hidden className="min-w-8 items-center">
        <ActivityIndicator color={colors.textSecondary} />
      </View>
    );
  }

  const { icon, color } = APPEARANCES[status];
  return (
    <View className="min-w-8 items-center">
      <Animated.View key={status} entering={ZoomIn.duration(ENTERING_DURATION_MS)}>
        <Icon icon={icon} color={color} size={22} />
      </Animated.View>
      <AppText variant="caption" color={color}>
        {ROW_STATUS_LABELS[status]}
      </AppText>
    </View>
  );
}
