import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Play from 'lucide-react-native/icons/play';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Target from 'lucide-react-native/icons/target';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSettings } from '../../../hooks/useSettings';
import { useSaveSettings } from '../hooks/useSaveSettings';
import { NumericSettingRow } from './NumericSettingRow';
import { QuietHoursRow } from './QuietHoursRow';
import { ThresholdBar } from './ThresholdBar';

export function ThresholdsCard(): ReactElement {
  const { predictiveOn } = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <Card header={{ title: 'Thresholds', icon: Target }}>
      <View>
        <ThresholdBar />
        <NumericSettingRow settingKey="urgentLowMgdl" />
      </View>
      <NumericSettingRow settingKey="lowMgdl" />
      <NumericSettingRow settingKey="highMgdl" />
      <SwitchRow
        icon={TrendingDown}
        title="Predicted low"
        detail="Wakes you before a low"
        isOn={predictiveOn}
        onChange={(isOn) => saveSettings({ predictiveOn: isOn })}
      />
      <NumericSettingRow settingKey="horizonMin" />
      <NumericSettingRow settingKey="staleMin" />
    </Card>
  );
}

export function WakingCard({ isPrimaryCarer }: { isPrimaryCarer: boolean }): ReactElement {
  const { monitor } = useRuntime();
  const { flashOn } = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <Card header={{ title: 'Waking you', icon: Sunrise }}>
      <NumericSettingRow settingKey="rampSec" />
      <SwitchRow
        icon={Zap}
        title="Flash the screen"
        detail={flashOn ? 'Once a second' : 'A steady light instead'}
        isOn={flashOn}
        onChange={(isOn) => saveSettings({ flashOn: isOn })}
      />
      {isPrimaryCarer && <QuietHoursRow />}
      {isPrimaryCarer && <NumericSettingRow settingKey="escalateMin" />}
      <ListRow
        icon={Play}
        title="Try an alert"
        detail="See and hear the whole ramp"
        onPress={monitor.startPreview}
      />
    </Card>
  );
}

export function SnoozeCard(): ReactElement {
  const { smartSnooze } = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <Card header={{ title: 'Snooze', icon: AlarmClock }}>
      <NumericSettingRow settingKey="defaultSnoozeMin" />
      <NumericSettingRow settingKey="maxSnoozeMin" />
      <SwitchRow
        icon={TrendingUp}
        title="Smart snooze"
        detail="While rising after carbs"
        isOn={smartSnooze}
        onChange={(isOn) => saveSettings({ smartSnooze: isOn })}
      />
    </Card>
  );
}
