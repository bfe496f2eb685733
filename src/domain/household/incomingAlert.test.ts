import { createMember } from '../../../dev/testing/createMember';
import { applyAlertTrigger, getSilentPhoneTriggers } from './incomingAlert';

describe('getSilentPhoneTriggers', () => {
  const silentMember = createMember({ monitoringState: 'monitoring', lastSeenAgeSec: 1200 });

  test('names the phone and the length of the outage', () => {
    expect(getSilentPhoneTriggers([silentMember])[0]?.body).toContain(
      'Sam’s phone has not been in touch for 20 min',
    );
  });

  test.each([
    { lastSeenAgeSec: 1199 },
    { monitoringState: 'standby' },
    { monitoringState: 'off' },
    { isCurrentDevice: true },
  ] as const)('returns no trigger for %j', (overrides) => {
    expect(getSilentPhoneTriggers([{ ...silentMember, ...overrides }])).toEqual([]);
  });
});

describe('applyAlertTrigger', () => {
  const pushTrigger = { id: 'push-1', kind: 'push', title: 'Title', body: 'Body' } as const;
  const silentPhoneTrigger = { id: 'silent-1', kind: 'silentPhone', title: '', body: '' } as const;

  test('replaces the text of a silent phone with a push and keeps firedAt', () => {
    const ringingAlert = applyAlertTrigger(null, silentPhoneTrigger, 1000);
    expect(applyAlertTrigger(ringingAlert, pushTrigger, 2000)).toEqual({
      kind: 'push',
      title: 'Title',
      body: 'Body',
      firedAt: 1000,
    });
  });

  test('never replaces a ringing push', () => {
    const ringingAlert = applyAlertTrigger(null, pushTrigger, 1000);
    expect(applyAlertTrigger(ringingAlert, silentPhoneTrigger, 2000).kind).toBe('push');
  });
});
