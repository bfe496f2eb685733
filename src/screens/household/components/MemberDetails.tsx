import Moon from 'lucide-react-native/icons/moon';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { MemberBattery } from '../../../components/MemberBattery';
import { SheetBody } from '../../../components/Sheet';
import { showToast } from '../../../components/toast';
import {
  describeCharging,
  describeLastSeen,
  MONITORING_STATE_LABELS,
} from '../../../domain/household/describeMember';
import type { Member } from '../../../domain/household/member';
import { useRuntime } from '../../../hooks/useRuntime';
import { useHouseholdAction } from '../hooks/useHouseholdAction';
import { FailureNotice } from './FailureNotice';

interface MemberDetailsProps {
  member: Member;
  now: number;
  onClose: () => void;
}

/** The body of the sheet that shows another phone and confirms its removal. */
export function MemberDetails({ member, now, onClose }: MemberDetailsProps): ReactElement {
  const { householdSync } = useRuntime();
  const { isPending, failure, runAction } = useHouseholdAction();

  function removeMember(): Promise<void> {
    return runAction(
      () => householdSync.removeMember(member.memberId),
      () => showToast(`Removed ${member.label}`),
    );
  }

  return (
    <SheetBody
      footer={
        <>
          <FailureNotice failure={failure} />
          <Button
            label={isPending ? 'Removing…' : 'Remove from household'}
            variant="secondary"
            isLoading={isPending}
            onPress={() => void removeMember()}
          />
          <Button label="Keep it" onPress={onClose} />
        </>
      }
    >
      <Card>
        <ListRow
          icon={Moon}
          title={MONITORING_STATE_LABELS[member.monitoringState]}
          detail={`Phone ${describeLastSeen(member, now)}`}
        />
        <ListRow
          icon={PlugZap}
          title={describeCharging(member.charging)}
          trailing={<MemberBattery member={member} now={now} />}
        />
      </Card>
      <AppText color="textSecondary">
        Lost or replaced? Once removed, it leaves the checklist and no longer rings for your alerts.
        It can join again with the invite code.
      </AppText>
    </SheetBody>
  );
}
