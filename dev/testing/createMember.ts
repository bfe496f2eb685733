import type { Member } from '../../src/domain/household/member';
import { FACTORY_TIME } from './factories';

/** Defaults to another phone, charging, on standby and seen at FACTORY_TIME. */
export function createMember(overrides: Partial<Member> = {}): Member {
  return {
    memberId: 'member-1',
    label: 'Sam’s phone',
    battery: 0.8,
    charging: true,
    monitoringState: 'standby',
    lastSeen: FACTORY_TIME,
    lastSeenAgeSec: 0,
    fetchedAt: FACTORY_TIME,
    isCurrentDevice: false,
    ...overrides,
  };
}
