import { screen } from '@testing-library/react-native';

import { createSeedDose } from '../../../dev/testing/createSeedDose';
import { renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/screenActions';
import { enterCorrection, openTab, selectChoice } from '../../../dev/testing/treatmentActions';

/** Launches with a pump reading of 50 U and a 4 U correction, and opens that dose's editor. */
async function openCorrection(firstTab = 'History') {
  const app = await renderApp({
    family: { treatments: [createSeedDose(4)] },
  });
  await openTab(firstTab);
  await openTab('History');
  await pressButton(/^Correction insulin 4 U/);
  return app;
}

describe.each([
  ['Checklist', (countU: number) => new RegExp(`^Insulin.*\\. ${countU} U left`)],
  ['Pump', (countU: number) => new RegExp(`^Left now: ${countU} U`)],
])('the count on %s', (tab, createCountLabel) => {
  async function expectCount(countU: number) {
    await openTab(tab);
    expect(screen.getByLabelText(createCountLabel(countU))).toBeOnTheScreen();
  }

  test('falls by a logged dose', async () => {
    await renderApp();
    await openTab(tab);

    await enterCorrection('4');
    await pressButton('Save');

    await expectCount(46);
  });

  test('follows an edited amount', async () => {
    await openCorrection(tab);

    await fillField('Amount', '1');
    await pressButton('Save');

    await expectCount(49);
  });

  test('rises by 4 when a 4 U correction is deleted', async () => {
    await openCorrection(tab);

    await pressButton('Delete');

    await expectCount(50);
  });

  test('falls again when the delete is undone', async () => {
    await openCorrection(tab);
    await pressButton('Delete');

    await pressButton('Undo');

    await expectCount(46);
  });
});

test('previews the count when a dose is edited to carbs', async () => {
  await openCorrection();

  await selectChoice('Fast carbs');
  await selectChoice('15 g');

  expect(screen.getByLabelText(/^Insulin left: 46 U, 50 U after saving/)).toBeOnTheScreen();
});

test('states the new count after a delete', async () => {
  await openCorrection();

  await pressButton('Delete');

  expect(screen.getByText('Deleted 4 U. Insulin left: 50 U')).toBeOnTheScreen();
});

test('keeps the dose and shows a message when the delete fails', async () => {
  const app = await openCorrection();
  app.services.storage.writeFailure = 'reject';

  await pressButton('Delete');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(app.runtime.stores.treatments.getState().treatments).toHaveLength(1);
});
