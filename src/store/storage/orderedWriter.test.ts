import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createOrderedWriter } from './orderedWriter';
import { STORAGE_TIMEOUT_MS } from './storageTimeout';

let backend;
let write;

beforeEach(() => {
  jest.useFakeTimers();
  backend = createFakeStorage();
  write = createOrderedWriter(backend);
});

/** Makes the next setItem calls complete after the given delays, in order. */
function delayWrites(...delaysMs) {
  const { setItem } = backend;
  backend.setItem = async (key, text) => {
    await new Promise((resolve) => setTimeout(resolve, delaysMs.shift() ?? 0));
    await setItem(key, text);
  };
}

async function settleWrites(writes) {
  const results = Promise.allSettled(writes);
  await jest.runAllTimersAsync();
  return (await results).map(({ status }) => status);
}

test('applies the writes of a key in call order when the first is slower', async () => {
  delayWrites(100);

  await settleWrites([write('key', 'old'), write('key', 'new')]);

  expect(backend.items.get('key')).toBe('new');
});

test('a write that hangs rejects and releases the queue', async () => {
  jest.spyOn(backend, 'setItem').mockReturnValueOnce(new Promise(() => undefined));

  const statuses = await settleWrites([write('key', 'old'), write('key', 'new')]);

  expect(statuses).toEqual(['rejected', 'fulfilled']);
});

test('a write that hangs does not delay another key', async () => {
  jest.spyOn(backend, 'setItem').mockReturnValueOnce(new Promise(() => undefined));
  void Promise.allSettled([write('first', 'text')]);

  await write('second', 'text');

  expect([...backend.items.keys()]).toEqual(['second']);
});

test.each([
  ['value', 'new', 'new'],
  ['removal', null, undefined],
])(
  'a write that completes late does not override a newer %s',
  async (_name, text, expectedText) => {
    delayWrites(3 * STORAGE_TIMEOUT_MS);

    await settleWrites([write('key', 'old'), write('key', text)]);

    expect(backend.items.get('key')).toBe(expectedText);
  },
);

test('keeps the newest value when two late writes complete out of order', async () => {
  delayWrites(9 * STORAGE_TIMEOUT_MS, 3 * STORAGE_TIMEOUT_MS);

  await settleWrites([write('key', 'oldest'), write('key', 'old'), write('key', 'new')]);

  expect(backend.items.get('key')).toBe('new');
});
