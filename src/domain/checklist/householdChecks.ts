import {
  getLastSeenAgeMs,
  getListeningMembers,
  getOtherMembers,
  isRecentlySeen,
  type Member,
} from '../household/member';
import { formatElapsedTime } from '../time/formatDuration';
import { createFailure, createPass, createWarning, type CheckOutcome } from './checkRow';
import type { DeviceStatus } from './deviceStatus';
import { convertToPercent } from './percent';

export interface HouseholdStatus {
  /** The last-known list, which may include this phone. */
  members: readonly Member[];
  isBackendUnreachable: boolean;
}

type Phone = Pick<Member, 'memberId' | 'label' | 'battery' | 'charging'>;

/** Joins `items` as "A", "A and B" or "A, B and C". Hermes has no Intl.ListFormat. */
function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.slice(-1).join('')}`;
}

function formatPhone({ label, battery }: Phone): string {
  return battery === null ? label : `${label} (${convertToPercent(battery)}%)`;
}

function formatLastSeen(member: Member, now: number): string {
  const lastSeenAt = now - getLastSeenAgeMs(member, now);
  return `${member.label} was last seen ${formatElapsedTime(lastSeenAt, now)}`;
}

/** Uses `battery` for this phone, because its entry in the member list can be out of date. */
export function evaluateCharging(
  battery: DeviceStatus['battery'],
  household: HouseholdStatus | null,
  now: number,
): CheckOutcome {
  const otherMembers = getOtherMembers(household?.members ?? []);
  const unseenMembers = otherMembers.filter((member) => !isRecentlySeen(member, now));
  const lastSeenDetails = unseenMembers.map((member) => formatLastSeen(member, now));
  const phones: Phone[] = [
    { memberId: 'self', label: 'this phone', battery: battery.level, charging: battery.charging },
    ...otherMembers,
  ];

  const unpluggedPhones = phones.filter(({ charging }) => charging === false);
  if (unpluggedPhones.length > 0) {
    return createFailure({
      detail: `Plug in ${formatList(unpluggedPhones.map(formatPhone))}`,
      hint: [...lastSeenDetails, 'A flat phone can’t wake anyone.'].join('. '),
      fixAction: 'checkAgain',
      causeKey: unpluggedPhones
        .map(({ memberId }) => memberId)
        .sort()
        .join(),
    });
  }
  if (household?.isBackendUnreachable) {
    return createWarning({
      detail: ['Can’t reach your household', ...lastSeenDetails].join('. '),
      hint: 'Check this phone’s connection, and look at the other phones yourself.',
      fixAction: 'checkAgain',
    });
  }
  if (unseenMembers.length > 0) {
    return createWarning({
      detail: lastSeenDetails.join('. '),
      hint: 'Open Emberwatch there, or remove a phone you no longer use.',
      fixAction: 'openHousehold',
    });
  }

  const unknownLabels = phones
    .filter(({ charging }) => charging === null)
    .map(({ label }) => label);
  if (unknownLabels.length > 0) {
    const verb = unknownLabels.length === 1 ? 'is' : 'are';
    return createWarning({
      detail: `Can’t tell if ${formatList(unknownLabels)} ${verb} charging`,
      hint: 'Look for the charging symbol before you go to sleep.',
      fixAction: 'checkAgain',
    });
  }
  return createPass(`Plugged in: ${formatList(phones.map(formatPhone))}`);
}

/** Returns null when the household has no other member. */
export function evaluateSecondCarer(
  household: HouseholdStatus | null,
  now: number,
): CheckOutcome | null {
  if (household === null || getOtherMembers(household.members).length === 0) return null;

  if (household.isBackendUnreachable) {
    return createWarning({
      detail: 'Can’t tell if another phone is on standby',
      hint: 'Without a connection, an unanswered alert rings only here.',
      fixAction: 'checkAgain',
    });
  }

  const labels = getListeningMembers(household.members, now).map(({ label }) => label);
  if (labels.length > 0) return createPass(`${formatList(labels)} will ring if you don’t answer`);
  return createWarning({
    detail: 'No other phone is on standby',
    hint: 'Ask the other carer to open Emberwatch and start standby.',
    fixAction: 'checkAgain',
  });
}
