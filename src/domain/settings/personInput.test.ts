import { createPersonInputSchema } from './personInput';

const FIELDS = { personName: 'Maya', reservoirU: '200', pumpDays: '3', sensorDays: '10' };

function getFirstMessage(overrides, minInsulinU = 20) {
  const { error } = createPersonInputSchema(minInsulinU).safeParse({ ...FIELDS, ...overrides });
  return error?.issues[0].message;
}

test('parses fields as people type them', () => {
  const fields = { ...FIELDS, personName: ' Maya \n Rose ', reservoirU: '157,5', pumpDays: ' 3 ' };

  expect(createPersonInputSchema(20).parse(fields)).toEqual({
    personName: 'Maya Rose',
    reservoirU: 157.5,
    pumpDays: 3,
    sensorDays: 10,
  });
});

test.each([
  [{ personName: '  ' }, 'Enter a name or nickname.'],
  [{ personName: 'a'.repeat(41) }, 'Use at most 40 characters.'],
  [{ reservoirU: '' }, 'Enter a size from 20 to 500 U.'],
  [{ reservoirU: '1.8' }, 'Enter a size from 20 to 500 U.'],
  [{ reservoirU: '501' }, 'Enter a size from 20 to 500 U.'],
  [{ pumpDays: '2.5' }, 'Enter whole days, from 1 to 14.'],
  [{ sensorDays: '0' }, 'Enter whole days, from 1 to 365.'],
])('rejects %j', (overrides, expectedMessage) => {
  expect(getFirstMessage(overrides)).toBe(expectedMessage);
});

test('rejects a reservoir below minInsulinU', () => {
  expect(getFirstMessage({ reservoirU: '49' }, 50)).toContain('bedtime minimum of 50 U');
});

test('accepts a reservoir equal to minInsulinU', () => {
  expect(getFirstMessage({ reservoirU: '50' }, 50)).toBeUndefined();
});
