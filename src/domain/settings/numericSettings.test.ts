import { createSettingInput, formatSetting, type NumericSettingKey } from './numericSettings';
import { DEFAULT_SETTINGS, type Settings } from './settings';

function createContext(overrides: Partial<Settings> = {}) {
  return { settings: { ...DEFAULT_SETTINGS, ...overrides }, reservoirU: 200 };
}

function parseText(key: NumericSettingKey, text: string, overrides: Partial<Settings> = {}) {
  return createSettingInput(key, createContext(overrides)).schema.safeParse(text);
}

test.each([
  ['lowMgdl', '70 mg/dL'],
  ['rampSec', '60 s'],
  ['minVolume', '60%'],
  ['minInsulinU', '20 U'],
] as const)('formats the default %s as "%s"', (key, expected) => {
  expect(formatSetting(key, createContext())).toBe(expected);
});

test.each([
  ['lowMgdl', ' 80 ', 80],
  ['minVolume', '75', 0.75],
  ['minInsulinU', '12,5', 12.5],
  ['escalateMin', '3', 3],
] as const)('parses %s text "%s" as %d', (key, text, expected) => {
  expect(parseText(key, text).data).toBe(expected);
});

test('stores a mmol/L threshold as the lowest mg/dL that displays as it', () => {
  expect(parseText('lowMgdl', '4,4', { unit: 'mmol' }).data).toBe(79);
});

test('keeps the stored mg/dL when the mmol/L text is unchanged', () => {
  expect(parseText('lowMgdl', '3.9', { unit: 'mmol', lowMgdl: 71 }).data).toBe(71);
});

test.each([
  ['urgentLowMgdl', '70', 'Enter 40 to 69 mg/dL. It must stay below Low (70).'],
  ['urgentLowMgdl', '39', 'Enter 40 to 69 mg/dL.'],
  ['lowMgdl', '55', 'Enter 56 to 249 mg/dL. It must stay above Urgent low (55).'],
  ['highMgdl', '401', 'Enter 71 to 400 mg/dL.'],
  ['lowMgdl', '70.5', 'Enter a whole number.'],
  ['rampSec', '600', 'Enter 10 to 120 s.'],
  ['defaultSnoozeMin', '65', 'Enter 5 to 60 min. It can’t be longer than Longest snooze.'],
  ['minVolume', '10', 'Enter 20 to 100%.'],
  ['minInsulinU', '201', 'Enter 1 to 200 U. It can’t be more than the reservoir holds.'],
  ['staleMin', '', 'Enter 10 to 60 min.'],
] as const)('rejects %s text "%s"', (key, text, expectedMessage) => {
  expect(parseText(key, text).error?.issues[0]?.message).toBe(expectedMessage);
});

test('states the threshold range in mmol/L when that is the unit', () => {
  const { error } = parseText('lowMgdl', '70', { unit: 'mmol' });

  expect(error?.issues[0]?.message).toBe(
    'Enter 3.2 to 13.8 mmol/L. It must stay below High (13.9).',
  );
});

test('rejects maxSnoozeMin below defaultSnoozeMin', () => {
  const { error } = parseText('maxSnoozeMin', '20', { defaultSnoozeMin: 30 });

  expect(error?.issues[0]?.message).toBe(
    'Enter 30 to 120 min. It can’t be shorter than Default snooze.',
  );
});

test.each([
  ['3.9', 1, '4.0'],
  ['3.2', -1, '3.2'],
  ['abc', 1, '4.0'],
] as const)('steps mmol/L text "%s" by %i to "%s"', (text, direction, expected) => {
  const { stepText } = createSettingInput('lowMgdl', createContext({ unit: 'mmol' }));

  expect(stepText(text, direction)).toBe(expected);
});
