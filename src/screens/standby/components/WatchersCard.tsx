import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { MemberBattery } from '../../../components/MemberBattery';
import { describeCharging, describeLastSeen } from '../../../domain/household/describeMember';
import { isRecentlySeen, type Member } from '../../../domain/household/member';
import { MINUTE_MS } from '../../../domain/time/durations';
import { useNow } from '../../../hooks/useTime';

/** `watchers` are the phones that were last known to be running a night. */
export function WatchersCard({ watchers }: { watchers: Member[] }): ReactElement {
  const now = useNow(MINUTE_MS);

  return (
    <Card>
      {watchers.length === 0 && (
        <ListRow
          icon={EyeOff}
          title="No phone is watching"
          detail="Ask the other carer to start the night"
        />
      )}
      {watchers.map((member) => {
        const isRecent = isRecentlySeen(member, now);
        return (
          <ListRow
            key={member.memberId}
            icon={isRecent ? Eye : EyeOff}
            title={`${member.label} ${isRecent ? 'is watching' : 'is out of touch'}`}
            detail={`${describeCharging(member.charging)} · ${describeLastSeen(member, now)}`}
            trailing={<MemberBattery member={member} now={now} />}
          />
        );
      })}
    </Card>
  );
}
