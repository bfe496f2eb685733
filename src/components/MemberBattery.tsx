import type { ReactElement } from 'react';

import { isRecentlySeen, type Member } from '../domain/household/member';
import { BatteryLevel } from './BatteryLevel';

export function MemberBattery({ member, now }: { member: Member; now: number }): ReactElement {
  return (
    <BatteryLevel
      level={member.battery}
      charging={member.charging}
      isOutdated={!isRecentlySeen(member, now)}
    />
  );
}
