import { createMember } from '../../../dev/testing/createMember';
import { FACTORY_TIME } from '../../../dev/testing/factories';
import { describeBackup, describeWatch } from './coverage';

const STANDBY = createMember();
const WATCHING = createMember({ monitoringState: 'monitoring' });
const OUTDATED = createMember({ monitoringState: 'monitoring', lastSeenAgeSec: 600 });

test.each([
  ['info', 'Waiting for another phone', [], false],
  ['pass', 'Sam’s phone is on standby', [STANDBY], false],
  ['pass', 'Sam’s phone is watching too', [WATCHING], false],
  ['pass', '2 phones are ready to ring', [STANDBY, WATCHING], false],
  ['warn', 'No other phone is on standby', [OUTDATED], false],
  ['warn', 'No other phone can be rung', [STANDBY], true],
])('describeBackup returns %s: %s', (status, title, members, isOffline) => {
  const coverage = describeBackup({ members, isOffline, now: FACTORY_TIME }, 5);
  expect(coverage).toMatchObject({ status, title });
});

test.each([
  ['pass', 'Sam’s phone is watching', [WATCHING, STANDBY], false],
  ['pass', '2 phones are watching', [WATCHING, WATCHING], false],
  ['warn', 'No phone is watching', [STANDBY, OUTDATED], false],
  ['warn', 'Can’t tell who is watching', [WATCHING], true],
])('describeWatch returns %s: %s', (status, title, members, isOffline) => {
  expect(describeWatch({ members, isOffline, now: FACTORY_TIME })).toMatchObject({ status, title });
});
