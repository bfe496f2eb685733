import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ColorToken } from '../theme/colors';

export type Status = 'pass' | 'warn' | 'fail' | 'info';

interface StatusAppearance {
  icon: LucideIcon;
  color: ColorToken;
  fillClassName: string;
}

/** The brand colour is red, so each status has its own icon shape as well as a colour. */
export const STATUS_APPEARANCES: Record<Status, StatusAppearance> = {
  pass: { icon: CircleCheck, color: 'pass', fillClassName: 'bg-passFill' },
  warn: { icon: TriangleAlert, color: 'warn', fillClassName: 'bg-warnFill' },
  fail: { icon: CircleX, color: 'fail', fillClassName: 'bg-failFill' },
  info: { icon: Info, color: 'accent', fillClassName: 'bg-tint' },
};
