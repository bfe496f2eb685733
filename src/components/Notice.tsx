import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { STATUS_APPEARANCES, type Status } from './statusAppearance';

interface NoticeProps {
  status: Status;
  title: string;
  detail?: string;
  /** Replaces the status icon. */
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

/** An inline banner. Screen readers announce the title of a `fail` notice when it appears. */
export function Notice({
  status,
  title,
  detail,
  icon,
  action,
  onDismiss,
}: NoticeProps): ReactElement {
  const appearance = STATUS_APPEARANCES[status];
  useAnnouncement(status === 'fail' ? title : undefined);

  return (
    <View className={`flex-row items-start rounded-control ${appearance.fillClassName}`}>
      <View className="py-[13px] pl-3.5">
        <Icon icon={icon ?? appearance.icon} color={appearance.color} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-2 py-3 pl-2.5 pr-3">
        <View className="shrink grow basis-40">
          <AppText weight="semibold" color={appearance.color} isTabular>
            {title}
          </AppText>
          {detail !== undefined && <AppText variant="detail">{detail}</AppText>}
        </View>
        {action && <Button {...action} variant="secondary" size="small" />}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          iconSize={18}
          accessibilityLabel={`Dismiss: ${title}`}
          color={appearance.color}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}
