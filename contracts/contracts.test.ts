import { householdCodeSchema, labelSchema } from '.';

describe('householdCodeSchema', () => {
  test.each(['K7MQ2X', 'k7mq2x', ' K7M Q2X\n', 'k7m-q2x', 'K7M–Q2X', 'K7M\u00a0Q2X'])(
    'normalizes %j to K7MQ2X',
    (input) => {
      expect(householdCodeSchema.parse(input)).toBe('K7MQ2X');
    },
  );

  test.each(['', 'K7MQ2', 'K7MQ2XA', 'K7MQ2\u0000', 'K7MQ2?'])('rejects %j', (input) => {
    expect(householdCodeSchema.safeParse(input).success).toBe(false);
  });
});

describe('labelSchema', () => {
  test('trims and collapses whitespace', () => {
    expect(labelSchema.parse('  Mum’s\t phone\n')).toBe('Mum’s phone');
  });

  test('counts an emoji as one character', () => {
    expect(labelSchema.safeParse('🌙'.repeat(40)).success).toBe(true);
  });

  test.each([
    ['   ', 'Enter a name for this phone.'],
    ['a'.repeat(41), 'Use 40 characters or fewer.'],
    ['Mum\u0000', 'This name has a hidden character. Clear it and type it again.'],
    ['Mum\u001b[0m', 'This name has a hidden character. Clear it and type it again.'],
    ['Mum\ud83c', 'This name has a hidden character. Clear it and type it again.'],
  ])('rejects %j with the message %j', (input, expectedMessage) => {
    expect(labelSchema.safeParse(input).error.issues[0].message).toBe(expectedMessage);
  });
});
