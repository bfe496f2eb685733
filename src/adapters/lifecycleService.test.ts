import { AppState } from 'react-native';

import { createLifecycleService } from './lifecycleService';

const lifecycle = createLifecycleService();

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('maps app state %s to isInForeground %s', (state, expectedResult) => {
  AppState.currentState = state;

  expect(lifecycle.isInForeground()).toBe(expectedResult);
});

test('calls the listener only for the active state', () => {
  const listener = jest.fn();
  lifecycle.subscribeToForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach(emitState);

  expect(listener).toHaveBeenCalledTimes(1);
});
