import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { navigateBack } from '../../../components/navigation';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { getOtherMembers } from '../../../domain/household/member';
import { SECOND_MS } from '../../../domain/time/durations';
import { useHousehold } from '../../../hooks/useHousehold';
import { useNow } from '../../../hooks/useTime';
import { useLiveMembers } from '../hooks/useLiveMembers';
import { CoverageRow } from './CoverageRow';
import { InviteCodeCard } from './InviteCodeCard';
import { LeaveButton } from './LeaveButton';
import { PhonesCard } from './PhonesCard';
import { PrivacyRow } from './PrivacyRow';

const AGE_UPDATE_INTERVAL_MS = 10 * SECOND_MS;

export function MembersView({ code }: { code: string }): ReactElement {
  const members = useLiveMembers();
  const isOffline = useHousehold((state) => state.connection === 'offline');
  const now = useNow(AGE_UPDATE_INTERVAL_MS);
  const otherMembers = getOtherMembers(members);
  const subtitle = otherMembers.length === 0 ? '1 phone' : `${otherMembers.length + 1} phones`;

  return (
    <Screen footer={<LeaveButton isLastPhone={members.length === 1} />}>
      <ScreenHeader subtitle={subtitle} title="Household" onBack={navigateBack} />
      {isOffline && (
        <Notice
          status="warn"
          icon={WifiOff}
          title="Can’t reach your household"
          detail="This is the last list this phone saw. Check its connection; Emberwatch keeps trying."
        />
      )}
      <InviteCodeCard code={code} />
      <PhonesCard otherMembers={otherMembers} now={now} />
      <Card>
        <CoverageRow now={now} />
        <PrivacyRow />
      </Card>
    </Screen>
  );
}
