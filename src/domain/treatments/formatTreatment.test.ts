import { formatShortTreatment } from './formatTreatment';

test.each([
  ['fastCarbs', 15, 'g', 'carbs 15 g'],
  ['mealCarbs', 40, 'g', 'meal 40 g'],
  ['correctionInsulin', 2.5, 'U', 'insulin 2.5 U'],
  ['other', 1, 'other', 'other 1'],
] as const)('formats %s %d %s as "%s"', (type, amount, unit, expectedText) => {
  expect(formatShortTreatment({ type, amount, unit })).toBe(expectedText);
});
