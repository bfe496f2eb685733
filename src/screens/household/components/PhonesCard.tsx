import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { BatteryLevel } from '../../../components/BatteryLevel';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { MemberBattery } from '../../../components/MemberBattery';
import { Sheet } from '../../../components/Sheet';
import { describeCharging, describeLastSeen } from '../../../domain/household/describeMember';
import type { Member } from '../../../domain/household/member';
import { useHousehold } from '../../../hooks/useHousehold';
import { useRuntime } from '../../../hooks/useRuntime';
import { LabelForm } from './LabelForm';
import { MemberDetails } from './MemberDetails';

interface PhonesCardProps {
  otherMembers: Member[];
  now: number;
}

/** This phone's row uses local values, which are newer than its entry in the member list. */
export function PhonesCard({ otherMembers, now }: PhonesCardProps): ReactElement {
  const { stores, householdSync } = useRuntime();
  const deviceLabel = useHousehold((state) => state.deviceLabel);
  const battery = useStore(stores.deviceStatus, (state) => state.battery);
  const [isRenaming, setIsRenaming] = useState(false);
  const [selectedMemberId, setSelectedMemberId] = useState<string | null>(null);
  const selectedMember = otherMembers.find(({ memberId }) => memberId === selectedMemberId);
  const closeRenameSheet = (): void => setIsRenaming(false);
  const closeMemberSheet = (): void => setSelectedMemberId(null);

  return (
    <>
      <Card header={{ title: 'Phones', icon: Users }}>
        <ListRow
          icon={Smartphone}
          title={deviceLabel}
          detail={`${describeCharging(battery.charging)} · this phone`}
          trailing={<BatteryLevel {...battery} />}
          onPress={() => setIsRenaming(true)}
        />
        {otherMembers.map((member) => (
          <ListRow
            key={member.memberId}
            icon={Smartphone}
            title={member.label}
            detail={`${describeCharging(member.charging)} · ${describeLastSeen(member, now)}`}
            trailing={<MemberBattery member={member} now={now} />}
            onPress={() => setSelectedMemberId(member.memberId)}
          />
        ))}
      </Card>
      <Sheet isOpen={isRenaming} title="This phone" onClose={closeRenameSheet}>
        <LabelForm
          submitLabel="Save"
          pendingLabel="Saving…"
          saveLabel={householdSync.renameDevice}
          onSaved={closeRenameSheet}
        />
      </Sheet>
      {selectedMember && (
        <Sheet isOpen title={selectedMember.label} onClose={closeMemberSheet}>
          <MemberDetails member={selectedMember} now={now} onClose={closeMemberSheet} />
        </Sheet>
      )}
    </>
  );
}
