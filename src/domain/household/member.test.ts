import { createMember } from '../../../dev/testing/createMember';
import { FACTORY_TIME } from '../../../dev/testing/factories';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { getLastSeenAgeMs, getListeningMembers } from './member';

describe('getLastSeenAgeMs', () => {
  test('adds the time since the fetch to the age from the server', () => {
    const member = createMember({ lastSeenAgeSec: 30 });
    expect(getLastSeenAgeMs(member, FACTORY_TIME + MINUTE_MS)).toBe(90_000);
  });

  test('ignores an offset between the server clock and the local clock', () => {
    const member = createMember({ lastSeen: FACTORY_TIME - HOUR_MS, lastSeenAgeSec: 30 });
    expect(getLastSeenAgeMs(member, FACTORY_TIME)).toBe(30_000);
  });

  test('does not decrease when the local clock is set back', () => {
    const member = createMember({ lastSeenAgeSec: 30 });
    expect(getLastSeenAgeMs(member, FACTORY_TIME - HOUR_MS)).toBe(30_000);
  });
});

describe('getListeningMembers', () => {
  test.each([
    [{ monitoringState: 'standby' }, 1],
    [{ monitoringState: 'monitoring' }, 1],
    [{ monitoringState: 'off' }, 0],
    [{ lastSeenAgeSec: 300 }, 1],
    [{ lastSeenAgeSec: 301 }, 0],
    [{ isCurrentDevice: true }, 0],
  ] as const)('for %j returns %i members', (overrides, expectedCount) => {
    expect(getListeningMembers([createMember(overrides)], FACTORY_TIME)).toHaveLength(
      expectedCount,
    );
  });
});
