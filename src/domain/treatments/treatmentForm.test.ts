import { createTreatment, FACTORY_TIME } from '../../../dev/testing/factories';
import { MINUTE_MS, SECOND_MS } from '../time/durations';
import {
  buildTreatment,
  createTreatmentFormSchema,
  getInitialFormValues,
  stepAmount,
  type TreatmentFormValues,
} from './treatmentForm';

const NOW = FACTORY_TIME + 30 * SECOND_MS;
const schema = createTreatmentFormSchema(() => NOW);

function parseForm(overrides: Partial<TreatmentFormValues>) {
  return schema.safeParse({ ...getInitialFormValues(null), amount: '15', ...overrides });
}

function getErrorMessages(overrides: Partial<TreatmentFormValues>) {
  return parseForm(overrides).error?.issues.map(({ message }) => message) ?? [];
}

describe('createTreatmentFormSchema', () => {
  test.each([
    ['4.5', 4.5],
    ['4,5', 4.5],
    ['.5', 0.5],
    [' 4 ', 4],
    ['1,000', 1],
    ['0.025', 0.025],
    ['500', 500],
  ])('parses the amount "%s" as %d', (amount, expectedAmount) => {
    expect(parseForm({ amount }).data?.amount).toBe(expectedAmount);
  });

  test.each([
    ['', 'Enter the amount.'],
    ['0', 'Enter an amount above 0.'],
    ['500.5', 'Enter 500 or less.'],
    ['0.0004', 'Use three decimal places at most.'],
    ['4.5.1', 'Enter a number, such as 4 or 4.5.'],
    ['1e2', 'Enter a number, such as 4 or 4.5.'],
    ['-4', 'Enter a number, such as 4 or 4.5.'],
    ['4u5', 'Enter a number, such as 4 or 4.5.'],
  ])('rejects the amount "%s"', (amount, expectedMessage) => {
    expect(getErrorMessages({ amount })).toEqual([expectedMessage]);
  });

  test.each([
    [200, []],
    [201, ['Shorten the note to 200 characters.']],
  ])('validates a note of %d characters', (length, expectedMessages) => {
    expect(getErrorMessages({ note: 'a'.repeat(length) })).toEqual(expectedMessages);
  });

  test.each([
    [0, []],
    [1, ['That time is in the future. Choose when it was given.']],
  ])('validates a time %d ms after now', (offsetMs, expectedMessages) => {
    const time = { kind: 'exact', at: NOW + offsetMs } as const;

    expect(getErrorMessages({ time })).toEqual(expectedMessages);
  });
});

describe('buildTreatment', () => {
  const original = createTreatment({ givenAt: FACTORY_TIME - 17 * SECOND_MS, note: 'Pizza' });

  function buildEdit(overrides: Partial<TreatmentFormValues>) {
    const input = schema.parse({ ...getInitialFormValues(original), ...overrides });
    return buildTreatment(input, { id: original.id, original, now: NOW });
  }

  test.each([0, 5, 15])('dates a treatment %d min before the moment of saving', (minutesAgo) => {
    const time = { kind: 'relative', minutesAgo };
    const input = schema.parse({ ...getInitialFormValues(null), amount: '15', time });

    expect(buildTreatment(input, { id: 'new', original: null, now: NOW })).toMatchObject({
      givenAt: NOW - minutesAgo * MINUTE_MS,
      createdAt: NOW,
    });
  });

  test('returns the original for an untouched form', () => {
    expect(buildEdit({})).toEqual(original);
  });

  test('keeps the exact instant when the picker returns the same minute', () => {
    const time = { kind: 'exact', at: FACTORY_TIME - MINUTE_MS } as const;

    expect(buildEdit({ time }).givenAt).toBe(original.givenAt);
  });

  test('uses a picked time in another minute', () => {
    expect(buildEdit({ time: { kind: 'exact', at: FACTORY_TIME } }).givenAt).toBe(FACTORY_TIME);
  });

  test('omits a blank note', () => {
    expect(buildEdit({ note: '  ' })).not.toHaveProperty('note');
  });
});

test.each([
  ['', 'U', 1, '0.5'],
  ['1,1', 'U', -1, '0.6'],
  ['0.5', 'U', -1, ''],
  ['15', 'g', 1, '16'],
  ['500', 'g', 1, '500'],
] as const)('stepAmount("%s", %s, %d) returns "%s"', (text, unit, direction, expectedText) => {
  expect(stepAmount(text, unit, direction)).toBe(expectedText);
});
