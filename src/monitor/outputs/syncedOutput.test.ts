import { createSyncedOutput } from './syncedOutput';

test('applies an unchanged value once', async () => {
  const applyValue = jest.fn().mockResolvedValue(undefined);
  const output = createSyncedOutput(applyValue);
  output.setValue('on');
  await output.waitUntilApplied();
  output.setValue('on');
  expect(applyValue.mock.calls).toEqual([['on']]);
});

test('applies a value again after a rejection', async () => {
  const applyValue = jest.fn().mockRejectedValue(new Error('rejected'));
  const output = createSyncedOutput(applyValue);
  output.setValue('on');
  await output.waitUntilApplied();
  output.setValue('on');
  expect(applyValue.mock.calls).toEqual([['on'], ['on']]);
});

test('applies a new value while the previous call is pending', () => {
  const applyValue = jest.fn().mockReturnValue(new Promise(() => undefined));
  const output = createSyncedOutput(applyValue);
  output.setValue('on');
  output.setValue('off');
  expect(applyValue.mock.calls).toEqual([['on'], ['off']]);
});

test('applies the target again when a superseded call completes last', async () => {
  let completeFirstCall;
  const applyValue = jest
    .fn()
    .mockReturnValueOnce(new Promise((resolve) => (completeFirstCall = resolve)))
    .mockResolvedValue(undefined);
  const output = createSyncedOutput(applyValue);
  output.setValue('on');
  const firstCall = output.waitUntilApplied();
  output.setValue('off');
  await output.waitUntilApplied();

  completeFirstCall();
  await firstCall;
  output.setValue('off');

  expect(applyValue.mock.calls).toEqual([['on'], ['off'], ['off']]);
});
