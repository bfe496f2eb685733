import {
  createInsulinSnapshot,
  createTreatment,
  FACTORY_TIME,
} from '../../../dev/testing/factories';
import { MINUTE_MS, SECOND_MS } from '../time/durations';
import { calculateInsulinCount, getDoseStatus } from './insulinCount';

const snapshot = createInsulinSnapshot({ insulinU: 22, enteredAt: FACTORY_TIME + 30 * SECOND_MS });

describe('getDoseStatus for a snapshot entered at second 30', () => {
  test.each([
    { givenSec: 60, createdSec: 60, expectedStatus: 'counted' },
    { givenSec: 60, createdSec: 10, expectedStatus: 'counted' },
    { givenSec: 0, createdSec: 45, expectedStatus: 'counted' },
    { givenSec: 0, createdSec: 30, expectedStatus: 'counted' },
    { givenSec: 0, createdSec: 29, expectedStatus: 'beforeSnapshot' },
    { givenSec: 45, createdSec: 29, expectedStatus: 'beforeSnapshot' },
    { givenSec: -1, createdSec: 45, expectedStatus: 'beforeSnapshot' },
  ])(
    'returns $expectedStatus for a dose given at $givenSec s and created at $createdSec s',
    ({ givenSec, createdSec, expectedStatus }) => {
      const dose = createTreatment({
        givenAt: FACTORY_TIME + givenSec * SECOND_MS,
        createdAt: FACTORY_TIME + createdSec * SECOND_MS,
      });

      expect(getDoseStatus(dose, snapshot)).toBe(expectedStatus);
    },
  );

  test.each(['g', 'other'])('returns notInsulin for unit %s', (unit) => {
    expect(getDoseStatus(createTreatment({ type: 'other', unit }), snapshot)).toBe('notInsulin');
  });
});

test('getDoseStatus returns noSnapshot for a dose when there is no snapshot', () => {
  expect(getDoseStatus(createTreatment(), null)).toBe('noSnapshot');
});

describe('calculateInsulinCount', () => {
  test('lists the counted doses oldest first, with the count after each', () => {
    const treatments = [
      createTreatment({ amount: 2.5, givenAt: FACTORY_TIME + 20 * MINUTE_MS }),
      createTreatment({ amount: 4, givenAt: FACTORY_TIME + 10 * MINUTE_MS }),
      createTreatment({ amount: 9, givenAt: FACTORY_TIME - 10 * MINUTE_MS }),
    ];

    const { lines } = calculateInsulinCount({ snapshot, treatments });

    expect(lines).toEqual([
      { dose: treatments[1], remainingU: 18 },
      { dose: treatments[0], remainingU: 15.5 },
    ]);
  });

  test.each([
    { datedSec: -1, unreadableTreatmentIds: [], expectedStatus: 'known' },
    { datedSec: 0, unreadableTreatmentIds: [], expectedStatus: 'unreadableTreatment' },
    { datedSec: 59, unreadableTreatmentIds: ['dose'], expectedStatus: 'known' },
    { datedSec: 60, unreadableTreatmentIds: ['dose'], expectedStatus: 'unreadableTreatment' },
  ])(
    'returns $expectedStatus for an unreadable treatment dated $datedSec s and snapshot ids $unreadableTreatmentIds',
    ({ datedSec, unreadableTreatmentIds, expectedStatus }) => {
      const count = calculateInsulinCount({
        snapshot: { ...snapshot, unreadableTreatmentIds },
        treatments: [],
        unreadableTreatments: [{ id: 'dose', at: FACTORY_TIME + datedSec * SECOND_MS }],
      });

      expect(count.status).toBe(expectedStatus);
    },
  );
});
