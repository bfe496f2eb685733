import { createDeviceStatus, evaluateRow } from '../../../dev/testing/checklistFactories';
import { createMember } from '../../../dev/testing/createMember';
import { FACTORY_TIME } from '../../../dev/testing/factories';
import { MINUTE_MS } from '../time/durations';

function createHousehold(memberOverrides: object[], isBackendUnreachable = false) {
  return { members: memberOverrides.map(createMember), isBackendUnreachable };
}

describe('charging row without a household', () => {
  test.each([
    [{ level: 0.82, charging: true }, 'pass', 'Plugged in: this phone (82%)'],
    [{ level: null, charging: true }, 'pass', 'Plugged in: this phone'],
    [{ level: 0.82, charging: null }, 'warn', 'Can’t tell if this phone is charging'],
    [{ level: 1, charging: false }, 'fail', 'Plug in this phone (100%)'],
  ])('with battery %j returns %s', (battery, status, detail) => {
    const device = createDeviceStatus({ battery });

    expect(evaluateRow('charging', { device })).toMatchObject({ status, detail });
  });
});

describe('charging row with a household', () => {
  test.each([
    [{ lastSeenAgeSec: 300 }, 'pass', 'Plugged in: this phone (82%) and Sam’s phone (80%)'],
    [{ lastSeenAgeSec: 301 }, 'warn', 'Sam’s phone was last seen 5 min ago'],
    [{ charging: null }, 'warn', 'Can’t tell if Sam’s phone is charging'],
    [{ charging: false }, 'fail', 'Plug in Sam’s phone (80%)'],
    [{ charging: false, lastSeenAgeSec: 7200 }, 'fail', 'Plug in Sam’s phone (80%)'],
  ])('with another phone %j returns %s', (member, status, detail) => {
    const household = createHousehold([member]);

    expect(evaluateRow('charging', { household })).toMatchObject({ status, detail });
  });

  test('names each unplugged phone', () => {
    const device = createDeviceStatus({ battery: { level: 0.82, charging: false } });
    const household = createHousehold([
      { charging: false },
      { memberId: 'member-alex', label: 'Alex’s phone' },
      { memberId: 'member-gran', label: 'Gran’s phone', charging: false, battery: null },
    ]);

    expect(evaluateRow('charging', { device, household }).detail).toBe(
      'Plug in this phone (82%), Sam’s phone (80%) and Gran’s phone',
    );
  });

  test('states the age of an old report of an unplugged phone', () => {
    const household = createHousehold([{ charging: false, lastSeenAgeSec: 7200 }]);

    expect(evaluateRow('charging', { household }).hint).toContain('last seen 2 h ago');
  });

  test('uses the local battery status for this phone', () => {
    const household = createHousehold([{ isCurrentDevice: true, charging: false }]);

    expect(evaluateRow('charging', { household }).status).toBe('pass');
  });

  test('warns when the member list was fetched over 5 min ago', () => {
    const input = { household: createHousehold([{}]), now: FACTORY_TIME + 6 * MINUTE_MS };

    expect(evaluateRow('charging', input).status).toBe('warn');
  });

  test.each([
    [[], 'warn'],
    [[{ charging: true }], 'warn'],
    [[{ charging: false }], 'fail'],
  ])('with an unreachable backend and last-known members %j returns %s', (members, expected) => {
    const household = createHousehold(members, true);

    expect(evaluateRow('charging', { household }).status).toBe(expected);
  });
});

describe('second carer row', () => {
  test.each([
    [{ monitoringState: 'standby', lastSeenAgeSec: 300 }, 'pass'],
    [{ monitoringState: 'monitoring' }, 'pass'],
    [{ monitoringState: 'standby', lastSeenAgeSec: 301 }, 'warn'],
    [{ monitoringState: 'off' }, 'warn'],
  ])('with another phone %j returns %s', (member, expectedStatus) => {
    const household = createHousehold([member]);

    expect(evaluateRow('secondCarer', { household }).status).toBe(expectedStatus);
  });

  test('names only the phones that would ring', () => {
    const household = createHousehold([{ label: 'Gran’s phone', monitoringState: 'off' }, {}]);

    expect(evaluateRow('secondCarer', { household }).detail).toBe(
      'Sam’s phone will ring if you don’t answer',
    );
  });

  test('warns when the backend is unreachable, because an escalation could not be sent', () => {
    const household = createHousehold([{ monitoringState: 'standby' }], true);

    expect(evaluateRow('secondCarer', { household }).status).toBe('warn');
  });

  test.each([
    ['no household', null],
    ['no other member', createHousehold([{ isCurrentDevice: true }])],
  ])('is hidden with %s', (_case, household) => {
    expect(evaluateRow('secondCarer', { household })).toBeUndefined();
  });
});
