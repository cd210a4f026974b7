import { AppState } from 'react-native';

import { nativeLifecycle } from '../native-lifecycle';

test('is in the background in a headless start', () => {
  AppState.currentState = 'background';
  expect(nativeLifecycle.isForeground()).toBe(false);
});

test('reports only the moves to and from the background', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  nativeLifecycle.subscribe(listener);
  const [, reportState] = AppState.addEventListener.mock.lastCall;
  for (const state of ['inactive', 'active', 'inactive', 'background', 'active'])
    reportState(state);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
