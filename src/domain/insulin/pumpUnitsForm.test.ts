import { createPumpUnitsFormSchema } from './pumpUnitsForm';

const schema = createPumpUnitsFormSchema(200);

test.each([
  ['0', 0],
  [' 52,5 ', 52.5],
  ['200', 200],
])('accepts %j as %d U', (text, expectedU) => {
  expect(schema.parse({ insulinU: text })).toEqual({ insulinU: expectedU });
});

test.each([
  ['', 'Enter the units that the pump shows.'],
  ['4u5', 'Enter a number, such as 4 or 4.5.'],
  ['200.1', 'The reservoir holds 200 U. Check the number, or change the size in Settings.'],
])('refuses %j with one message that names the cause', (text, expectedMessage) => {
  const { error } = schema.safeParse({ insulinU: text });

  expect(error.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});
