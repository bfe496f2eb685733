import type { Status } from '../../components/statusAppearance';
import { getListeningMembers, type Member } from '../../domain/household/member';
import type { EscalationStatus } from '../../domain/household/membership';

interface EscalationDescription {
  status: Status;
  title: string;
  detail: string;
}

const STILL_SOUNDING = 'This alarm sounds until you snooze it.';

/** The status `sent` means only that the push is in the other phones' inboxes. */
function describeSentPush(listeningMembers: Member[]): EscalationDescription {
  const [firstMember] = listeningMembers;
  if (!firstMember) {
    return {
      status: 'warn',
      title: 'Sent, but it may not ring',
      detail: 'No other phone is on standby.',
    };
  }
  const recipients =
    listeningMembers.length > 1 ? `${listeningMembers.length} phones` : firstMember.label;
  return { status: 'pass', title: `Sent to ${recipients}`, detail: STILL_SOUNDING };
}

export function describeEscalation(
  escalationStatus: EscalationStatus,
  members: readonly Member[],
  now: number,
): EscalationDescription {
  switch (escalationStatus) {
    case 'sending':
      return { status: 'info', title: 'Alerting your household…', detail: STILL_SOUNDING };
    case 'sent':
      return describeSentPush(getListeningMembers(members, now));
    case 'failed':
      return {
        status: 'fail',
        title: 'Couldn’t alert your household',
        detail: 'This phone keeps trying.',
      };
    case 'noRecipients':
      return { status: 'warn', title: 'No other phone to alert', detail: STILL_SOUNDING };
  }
}
