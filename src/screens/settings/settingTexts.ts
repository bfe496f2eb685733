import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Siren from 'lucide-react-native/icons/siren';
import Syringe from 'lucide-react-native/icons/syringe';
import Telescope from 'lucide-react-native/icons/telescope';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import Volume2 from 'lucide-react-native/icons/volume-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { NumericSettingKey } from '../../domain/settings/numericSettings';

interface SettingText {
  icon: LucideIcon;
  title: string;
  /** Shown in the row. */
  detail: string;
  /** Shown in the editor. */
  explanation: string;
}

export const SETTING_TEXTS: Record<NumericSettingKey, SettingText> = {
  urgentLowMgdl: {
    icon: Siren,
    title: 'Urgent low',
    detail: 'Breaks through a snooze',
    explanation:
      'Below this, the sound starts at once, even during a snooze. It can be snoozed for 15 min at most.',
  },
  lowMgdl: {
    icon: ArrowDown,
    title: 'Low',
    detail: 'Wakes you below this',
    explanation:
      'Wakes you when a reading is below this. Predicted lows use the same level. Agree it with your diabetes team.',
  },
  highMgdl: {
    icon: ArrowUp,
    title: 'High',
    detail: 'Wakes you above this',
    explanation:
      'Wakes you when a reading is above this. In quiet hours, readings must stay above it for 30 min first.',
  },
  horizonMin: {
    icon: Telescope,
    title: 'Look ahead',
    detail: 'How far the forecast goes',
    explanation:
      'The forecast extends the last 15 min of readings this far. Further gives earlier warnings, and more false ones.',
  },
  staleMin: {
    icon: WifiOff,
    title: 'Stale data',
    detail: 'Wakes you if readings stop',
    explanation:
      'Wakes you when the newest reading is this old. Keep it longer than the usual gap between readings.',
  },
  rampSec: {
    icon: Timer,
    title: 'Ramp length',
    detail: 'Light first, then rising sound',
    explanation:
      'The screen lights up silently for this long. Then the sound takes as long again to reach full volume.',
  },
  escalateMin: {
    icon: Users,
    title: 'Wake second carer',
    detail: 'If you haven’t answered',
    explanation:
      'When an alert goes unanswered for this long, household phones on standby ring too. Yours keeps sounding.',
  },
  defaultSnoozeMin: {
    icon: AlarmClock,
    title: 'Default snooze',
    detail: 'One tap on an alert',
    explanation: 'How long the big Snooze button silences an alert.',
  },
  maxSnoozeMin: {
    icon: Hourglass,
    title: 'Longest snooze',
    detail: 'Then it wakes you again',
    explanation: 'No alert stays silent for longer than this at a stretch, smart snooze included.',
  },
  minInsulinU: {
    icon: Syringe,
    title: 'Insulin for the night',
    detail: 'The least the pump should hold',
    explanation:
      'The bedtime check fails below this. Basal isn’t counted, so allow for a night of it, and for any since the pump was read.',
  },
  minVolume: {
    icon: Volume2,
    title: 'Volume',
    detail: 'The quietest that wakes you',
    explanation:
      'The bedtime check fails below this. If the phone is quieter when an alert sounds, it’s turned up to this level.',
  },
};
