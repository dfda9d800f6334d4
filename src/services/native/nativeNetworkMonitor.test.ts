import NetInfo from '@react-native-community/netinfo';

import { nativeNetworkMonitor } from './nativeNetworkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  { states: [true, true], expectedCallCount: 0 },
  { states: [null, true], expectedCallCount: 0 },
  { states: [false, true, true], expectedCallCount: 1 },
  { states: [false, null, true], expectedCallCount: 1 },
  { states: [false, true, false, true], expectedCallCount: 2 },
])('reports $expectedCallCount reconnections for $states', ({ states, expectedCallCount }) => {
  const listener = jest.fn();
  nativeNetworkMonitor.onReconnect(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  states.forEach(isConnected => emitState({ isConnected }));
  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

it('reports each loss of the connection once', () => {
  const listener = jest.fn();
  nativeNetworkMonitor.onDisconnect(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  [true, false, null, false, true, false].forEach(isConnected => emitState({ isConnected }));
  expect(listener).toHaveBeenCalledTimes(2);
});
