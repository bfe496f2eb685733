import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Clock from 'lucide-react-native/icons/clock';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import Radio from 'lucide-react-native/icons/radio';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/Icon';
import type { CheckKey, CheckRow } from '../../../domain/checklist/checkRow';
import { RowButtons, type RowControls } from './RowButtons';
import { ROW_STATUS_LABELS, RowStatusBadge } from './RowStatusBadge';

const ROW_ICONS: Record<CheckKey, LucideIcon> = {
  insulin: Droplet,
  charging: BatteryCharging,
  silentMode: BellRing,
  volume: Volume2,
  notifications: MessageSquareDot,
  background: ShieldCheck,
  pumpReading: Clock,
  sensor: Radio,
  pump: Droplets,
  readings: Activity,
  secondCarer: Users,
};

interface CheckRowItemProps {
  ref: Ref<View>;
  row: CheckRow;
  controls: RowControls;
}

export function CheckRowItem({ ref, row, controls }: CheckRowItemProps): ReactElement {
  const { key, title, status, detail, hint, fixAction } = row;

  return (
    <View ref={ref} className={status === 'fail' ? 'bg-failFill' : 'bg-surface'}>
      <View
        accessible
        role="group"
        aria-label={`${title}: ${ROW_STATUS_LABELS[status]}. ${detail}`}
        className="min-h-[60px] flex-row items-center gap-3 px-4 py-2.5"
      >
        <IconTile icon={ROW_ICONS[key]} />
        <View className="flex-1">
          <AppText weight="bold">{title}</AppText>
          <AppText
            variant="detail"
            weight={hint === null ? 'regular' : 'semibold'}
            color={hint === null ? 'textSecondary' : 'text'}
            isTabular
          >
            {detail}
          </AppText>
        </View>
        <RowStatusBadge status={status} />
      </View>
      {fixAction !== null && (
        <View className="-mt-1.5 gap-2.5 px-4 pb-3.5">
          <AppText
            variant="detail"
            color={status === 'fail' ? 'text' : 'textSecondary'}
            className="pl-[50px]"
          >
            {hint}
          </AppText>
          {/* A warning has one button, which aligns with the text. Two need the full width. */}
          <View className={status === 'warn' ? 'items-start pl-[50px]' : 'items-stretch'}>
            <RowButtons row={row} fixActions={[fixAction]} controls={controls} />
          </View>
        </View>
      )}
    </View>
  );
}
