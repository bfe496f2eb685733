import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useProfile } from '../../hooks/useSettings';
import { SnoozeCard, ThresholdsCard, WakingCard } from './components/AlarmCards';
import { NumericSettingRow } from './components/NumericSettingRow';
import { SetupCard } from './components/SetupCard';

export function SettingsScreen(): ReactElement {
  const isPrimaryCarer = useProfile()?.role === 'primary';

  return (
    <Screen>
      <ScreenHeader title="Alarm settings" subtitle="How and when you’re woken" />
      {isPrimaryCarer && <ThresholdsCard />}
      <WakingCard isPrimaryCarer={isPrimaryCarer} />
      {isPrimaryCarer && <SnoozeCard />}
      <Card header={{ title: 'Bedtime minimums', icon: ListChecks }}>
        {isPrimaryCarer && <NumericSettingRow settingKey="minInsulinU" />}
        <NumericSettingRow settingKey="minVolume" />
      </Card>
      <SetupCard />
      <Card>
        <ListRow
          icon={Info}
          title="About Emberwatch"
          detail="Safety and privacy"
          onPress={() => router.navigate('/about')}
        />
      </Card>
    </Screen>
  );
}
