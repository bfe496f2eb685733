import { getListeningMembers, getMonitoringMembers, getOtherMembers, type Member } from './member';

interface Coverage {
  status: 'pass' | 'warn' | 'info';
  title: string;
  detail: string;
}

interface CoverageInput {
  members: readonly Member[];
  isOffline: boolean;
  now: number;
}

const ALONE: Coverage = {
  status: 'info',
  title: 'Waiting for another phone',
  detail: 'Enter the invite code in Emberwatch on the other carer’s phone',
};

/** Describes, for a primary carer, which phone rings when an alert on this one goes unanswered. */
export function describeBackup(
  { members, isOffline, now }: CoverageInput,
  escalateMin: number,
): Coverage {
  if (isOffline) {
    return {
      status: 'warn',
      title: 'No other phone can be rung',
      detail: 'Alarms on this phone still work',
    };
  }
  if (getOtherMembers(members).length === 0) return ALONE;

  const [firstMember, ...furtherMembers] = getListeningMembers(members, now);
  if (!firstMember) {
    return {
      status: 'warn',
      title: 'No other phone is on standby',
      detail: 'Ask the other carer to start standby at bedtime',
    };
  }
  if (furtherMembers.length > 0) {
    return {
      status: 'pass',
      title: `${furtherMembers.length + 1} phones are ready to ring`,
      detail: `They ring if you don’t answer in ${escalateMin} min`,
    };
  }
  const activity = firstMember.monitoringState === 'standby' ? 'on standby' : 'watching too';
  return {
    status: 'pass',
    title: `${firstMember.label} is ${activity}`,
    detail: `It rings if you don’t answer in ${escalateMin} min`,
  };
}

/** Describes, for a second carer, which phone is running a night. */
export function describeWatch({ members, isOffline, now }: CoverageInput): Coverage {
  if (isOffline) {
    return {
      status: 'warn',
      title: 'Can’t tell who is watching',
      detail: 'Alerts can’t reach this phone while it is offline',
    };
  }
  const [firstMember, ...furtherMembers] = getMonitoringMembers(getListeningMembers(members, now));
  if (!firstMember) {
    return {
      status: 'warn',
      title: 'No phone is watching',
      detail: 'Ask the other carer to start the night',
    };
  }
  return {
    status: 'pass',
    title:
      furtherMembers.length > 0
        ? `${furtherMembers.length + 1} phones are watching`
        : `${firstMember.label} is watching`,
    detail: 'On standby, this phone rings if an alert goes unanswered',
  };
}
