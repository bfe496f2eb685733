import type { StorageProblem } from '../../store/storageProblemsStore';

interface ProblemItem {
  title: string;
  detail: string;
}

const SOURCE_ITEM = {
  title: 'Glucose source',
  detail: 'No readings can arrive. Connect it again in Settings.',
};
const TREATMENTS_ITEM = {
  title: 'Logged treatments',
  detail: 'Update from the pump, so that the insulin count is right.',
};
const UNKNOWN_ITEM = { title: 'Other saved data', detail: 'Run the bedtime check again.' };

/** Keyed by the part of the storage key before the first colon. */
const ITEMS_BY_KEY_PREFIX: Record<string, ProblemItem> = {
  settings: {
    title: 'Alarm settings',
    detail: 'The standard settings are in use. Check each one in Settings.',
  },
  profile: { title: 'Who you look after', detail: 'Go through setup again. Your history is kept.' },
  source: SOURCE_ITEM,
  sourceToken: SOURCE_ITEM,
  supplies: {
    title: 'Pump and sensor',
    detail: 'Enter the units, change dates and pump details again.',
  },
  treatment: TREATMENTS_ITEM,
  history: TREATMENTS_ITEM,
  night: { title: 'A night’s record', detail: 'Its alerts are missing from History.' },
  monitor: {
    title: 'The running night',
    detail: 'A snooze may have been lost. Check that the night is still running.',
  },
  household: {
    title: 'Household',
    detail: 'Open Household in Settings, and join again if this phone isn’t listed.',
  },
};

function getSummary(problems: StorageProblem[]): string {
  if (problems.some(({ cause }) => cause === 'newerFormat')) {
    return 'It was saved by a newer version of Emberwatch. Nothing was deleted. Update the app to read it.';
  }
  if (problems.some(({ cause }) => cause === 'readFailed')) {
    return 'This phone’s storage didn’t answer. Nothing was deleted. Close Emberwatch and open it again.';
  }
  return 'It’s damaged, so Emberwatch has set a copy aside. Everything else is as you left it.';
}

/** Returns the cause, and one item per kind of data with its effect and the next step. */
export function describeStorageProblems(problems: StorageProblem[]): {
  summary: string;
  items: ProblemItem[];
} {
  const items = problems.map(
    ({ key }) => ITEMS_BY_KEY_PREFIX[key.replace(/:.*/, '')] ?? UNKNOWN_ITEM,
  );
  return { summary: getSummary(problems), items: [...new Set(items)] };
}
