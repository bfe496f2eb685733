import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { navigateToModeScreen } from '../../../components/navigation';
import { useMonitorMode } from '../../../hooks/useMonitorMode';

const MODE_TEXTS = {
  monitoring: { status: 'Alarms are on', action: 'Back to Night' },
  standby: { status: 'On standby', action: 'Back to Standby' },
};

/** Leads from the tabs back to the running night or standby. */
export function ModeBar(): ReactElement | null {
  const mode = useMonitorMode();
  if (mode === 'off') return null;
  const { status, action } = MODE_TEXTS[mode];

  return (
    <Pressable
      role="button"
      aria-label={action}
      accessibilityHint={status}
      onPress={() => navigateToModeScreen(mode)}
      className="min-h-12 flex-row items-center gap-2 border-t border-border bg-tint px-5 py-1 active:opacity-70"
    >
      <Icon icon={Moon} size={16} />
      <AppText variant="detail" className="flex-1">
        {status}
      </AppText>
      <AppText variant="detail" weight="bold" color="buttonText" className="shrink">
        {action}
      </AppText>
      <Icon icon={ChevronRight} color="buttonText" size={16} />
    </Pressable>
  );
}
