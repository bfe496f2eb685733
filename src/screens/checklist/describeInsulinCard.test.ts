import { createChecklistInput, createInsulinCount } from '../../../dev/testing/checklistFactories';
import { FACTORY_TIME } from '../../../dev/testing/factories';
import { HOUR_MS } from '../../domain/time/durations';
import { describeInsulinCard } from './describeInsulinCard';

const describeCard = (overrides) => describeInsulinCard(createChecklistInput(overrides), true);

test.each([
  [50, 4, '46', 'Enough', '26 U to spare'],
  [24, 4, '20', 'Enough', null],
  [24, 4.05, '19.95', '0.05 U short', null],
  [30, 45, '−15', 'Check doses', null],
])('describes %d U less %d U as %s, %s', (snapshotU, doseU, amount, label, margin) => {
  const insulinCount = createInsulinCount(snapshotU, [doseU]);

  expect(describeCard({ insulinCount })).toMatchObject({ amount, pill: { label }, margin });
});

test.each([
  [50, 'Check the pump'],
  [18, '2 U short'],
])('labels %d U from a 13 h old pump reading as "%s", without a margin', (snapshotU, label) => {
  const input = { insulinCount: createInsulinCount(snapshotU), now: FACTORY_TIME + 13 * HOUR_MS };

  expect(describeCard(input)).toMatchObject({ pill: { label }, margin: null });
});

test.each([
  [[], '50 U today 21:00, no doses logged since'],
  [[0.1, 0.2], '50 U today 21:00, less 0.3 U logged'],
])('formats the calculation for doses %j', (dosesU, expected) => {
  expect(describeCard({ insulinCount: createInsulinCount(50, dosesU) }).calculation).toBe(expected);
});

test('displays no number for an unknown count', () => {
  const insulinCount = { status: 'noSnapshot', snapshot: null };

  expect(describeCard({ insulinCount })).toMatchObject({ amount: '?', pill: { status: 'fail' } });
});
