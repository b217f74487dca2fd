import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity.js';

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as online %s', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected, isInternetReachable: false });

  expect(listener.mock.calls).toEqual([[expected]]);
});

test('turns off the reachability poll', () => {
  createConnectivity();
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test("returns the library's unsubscribe function", () => {
  const unsubscribe = createConnectivity().subscribe(jest.fn());

  expect(NetInfo.addEventListener).toHaveLastReturnedWith(unsubscribe);
});
