import fc from 'fast-check';

import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createTreatment, FACTORY_TIME } from '../../dev/testing/factories';
import { getInsulinCountU, launchStores } from '../../dev/testing/launchStores';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../domain/time/durations';

// Second-scale intervals exercise the snapshot minute; day-scale intervals exercise paging.
const intervalMs = fc.oneof(
  fc.integer({ min: 0, max: 90 * SECOND_MS }),
  fc.integer({ min: 0, max: 40 * DAY_MS }),
);
const doseFields = {
  milliunits: fc.integer({ min: 1, max: 50_000 }),
  unit: fc.constantFrom('U', 'U', 'g', 'other'),
  ageMs: intervalMs,
};
const commandArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.record({ name: fc.constant('add'), ...doseFields }) },
  {
    weight: 2,
    arbitrary: fc.record({ name: fc.constant('edit'), index: fc.nat(), ...doseFields }),
  },
  fc.record({ name: fc.constant('delete'), index: fc.nat() }),
  fc.record({ name: fc.constant('enterReading'), milliunits: fc.nat(200_000) }),
  fc.record({ name: fc.constant('advanceClock'), intervalMs }),
  fc.record({ name: fc.constantFrom('undoDelete', 'undoReading', 'relaunch', 'loadOlderHistory') }),
);

/** An in-memory reference that shares no code with the stores. */
function calculateExpectedCountU({ snapshots, doses }) {
  const snapshot = snapshots.at(-1);
  if (!snapshot) return null;
  let milliunits = snapshot.milliunits;
  for (const { unit, amount, givenAt, createdAt } of doses.values()) {
    const isSameMinute =
      Math.floor(givenAt / MINUTE_MS) === Math.floor(snapshot.enteredAt / MINUTE_MS);
    const isAfterSnapshot = (isSameMinute ? createdAt : givenAt) >= snapshot.enteredAt;
    if (unit === 'U' && isAfterSnapshot) milliunits -= Math.round(amount * 1000);
  }
  return milliunits / 1000;
}

function getDoseChanges({ milliunits, unit, ageMs }) {
  return { type: 'other', amount: milliunits / 1000, unit, givenAt: Date.now() - ageMs };
}

function selectLoadedDose({ stores }, index) {
  const { treatments } = stores.treatments.getState();
  return treatments[index % treatments.length];
}

const COMMANDS = {
  add: async (run, command) => {
    const dose = createTreatment({ ...getDoseChanges(command), createdAt: Date.now() });
    await run.stores.treatments.getState().addTreatment(dose);
    run.doses.set(dose.id, dose);
  },
  edit: async (run, command) => {
    const dose = selectLoadedDose(run, command.index);
    if (!dose) return;
    const editedDose = { ...dose, ...getDoseChanges(command) };
    await run.stores.treatments.getState().updateTreatment(editedDose);
    run.doses.set(dose.id, editedDose);
  },
  delete: async (run, command) => {
    const dose = selectLoadedDose(run, command.index);
    if (!dose) return;
    await run.stores.treatments.getState().deleteTreatment(dose.id);
    run.doses.delete(dose.id);
    run.deletedDoses.push(dose);
  },
  undoDelete: async (run) => {
    const dose = run.deletedDoses.pop();
    if (!dose) return;
    await run.stores.treatments.getState().addTreatment(dose);
    run.doses.set(dose.id, dose);
  },
  enterReading: async (run, { milliunits }) => {
    run.undoActions.push(await run.stores.supplies.getState().enterPumpReading(milliunits / 1000));
    run.snapshots.push({ milliunits, enteredAt: Date.now() });
  },
  undoReading: async (run) => {
    const undo = run.undoActions.pop();
    if (!undo) return;
    await undo();
    run.snapshots.pop();
  },
  advanceClock: (_run, command) => jest.setSystemTime(Date.now() + command.intervalMs),
  loadOlderHistory: (run) => run.stores.history.getState().loadOlderHistory(),
  relaunch: async (run) => {
    await jest.runAllTimersAsync();
    run.stores = await launchStores(run.services);
    run.undoActions = [];
  },
};

test('the count equals the snapshot minus the counted doses after every command', async () => {
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    jest.useFakeTimers({ now: FACTORY_TIME });
    const services = createFakeServices();
    const stores = await launchStores(services);
    const run = {
      services,
      stores,
      doses: new Map(),
      deletedDoses: [],
      snapshots: [],
      undoActions: [],
    };

    for (const command of commands) {
      await COMMANDS[command.name](run, command);

      expect(getInsulinCountU(run.stores)).toBe(calculateExpectedCountU(run));
    }
  });

  await fc.assert(property, { seed: 20_260_112, numRuns: 300 });
});
