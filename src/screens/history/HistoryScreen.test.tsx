import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { createSeedDose } from '../../../dev/testing/createSeedDose';
import { APP_START_TIME, createReadingSeries } from '../../../dev/testing/readingSeries';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/screenActions';
import { openTab } from '../../../dev/testing/treatmentActions';
import { DAY_MS, MINUTE_MS } from '../../domain/time/durations';

const DOSE = createSeedDose(4, 37);

function renderHistory(family = {}) {
  return renderApp({ family, initialUrl: '/history' });
}

test('leads from the empty state to Log treatment', async () => {
  const app = await renderHistory();

  await pressButton('Log a treatment');

  expect(app.getPathname()).toBe('/treatment');
});

test('heads a past night with its weekday and totals', async () => {
  await renderHistory({ pastNightCount: 1 });

  expect(screen.getByRole('heading', { name: 'Sunday night' })).toBeOnTheScreen();
  expect(screen.getByText('25 g · 7 U · 1 alert')).toBeOnTheScreen();
});

test('calls only the night without alerts or treatments quiet', async () => {
  await renderHistory({ pastNightCount: 2 });

  expect(screen.getAllByText('A quiet night')).toHaveLength(1);
});

test('updates the elapsed time of a recent treatment', async () => {
  await renderHistory({ treatments: [DOSE] });

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('21:05 · 38 min ago')).toBeOnTheScreen();
});

test.each([
  [{ insulinU: 50, ageMin: 10 }, 'Not counted: before the pump reading'],
  [null, 'Not counted: no pump reading yet'],
])('says why a dose is not counted with the pump reading %j', async (pumpReading, expectedText) => {
  await renderHistory({ treatments: [DOSE], pumpReading });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('omits the reason for a dose that was logged over a day ago', async () => {
  await renderHistory({ treatments: [{ ...DOSE, ageMin: 25 * 60 }] });

  expect(screen.getByText('Correction insulin')).toBeOnTheScreen();
  expect(screen.queryByText(/^Not counted/)).not.toBeOnTheScreen();
});

test('shows an edit on return from the editor', async () => {
  await renderHistory({ treatments: [DOSE] });
  await pressButton(/^Correction insulin 4 U/);

  await fillField('Amount', '2.5');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Correction insulin 2.5 U/ })).toBeOnTheScreen();
});

test('lists an alert of the running night even when storage fails', async () => {
  const services = createFakeServices();
  services.glucoseSource.readings = createReadingSeries([64]);
  const app = await renderApp({ services });
  services.storage.writeFailure = 'reject';
  await app.startNight();
  await pressButton('Snooze 15 min');

  await pressButton('Checklist');
  await openTab('History');

  expect(screen.getByText('Low at 21:42')).toBeOnTheScreen();
});

test('loads one older page when the end of the list is reached', async () => {
  const app = await renderHistory({ pastNightCount: 60 });

  fireEvent(screen.getByTestId('history-list'), 'endReached');
  await advanceTime(0);

  const oldestNight = app.runtime.stores.nights.getState().nights.at(-1);
  expect(Math.round((APP_START_TIME - oldestNight.startedAt) / DAY_MS)).toBe(29);
});

test('shows older records when the first page is empty', async () => {
  await renderHistory({ treatments: [{ ...DOSE, ageMin: (90 * DAY_MS) / MINUTE_MS }] });
  await advanceTime(0);

  expect(screen.getByRole('button', { name: /^Correction insulin 4 U/ })).toBeOnTheScreen();
});
