import BellRing from 'lucide-react-native/icons/bell-ring';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { STATUS_APPEARANCES } from '../../../components/statusAppearance';
import { describeBackup, describeWatch } from '../../../domain/household/coverage';
import { useHousehold } from '../../../hooks/useHousehold';
import { useProfile, useSettings } from '../../../hooks/useSettings';
import { useTheme } from '../../../theme/ThemeProvider';

export function CoverageRow({ now }: { now: number }): ReactElement {
  const { colors } = useTheme();
  const { escalateMin } = useSettings();
  const isSecondCarer = useProfile()?.role === 'second';
  const members = useHousehold((state) => state.members);
  const connection = useHousehold((state) => state.connection);

  if (connection === 'unknown') {
    const spinner = <ActivityIndicator aria-hidden color={colors.accent} />;
    return <ListRow icon={BellRing} title="Checking the other phones…" trailing={spinner} />;
  }

  const input = { members, isOffline: connection === 'offline', now };
  const { status, title, detail } = isSecondCarer
    ? describeWatch(input)
    : describeBackup(input, escalateMin);
  if (status === 'info') return <ListRow icon={UserPlus} title={title} detail={detail} />;

  const { icon, color } = STATUS_APPEARANCES[status];
  const statusIcon = <Icon icon={icon} color={color} size={24} />;
  return <ListRow icon={BellRing} title={title} detail={detail} trailing={statusIcon} />;
}
