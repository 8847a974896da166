import { addNetworkStateListener } from 'expo-network';

import { createDeviceNetwork } from './createDeviceNetwork';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false };
const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };

function countConnections(states) {
  const listener = jest.fn();
  createDeviceNetwork().watchConnections(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;
  states.forEach((state) => emitState(state));
  return listener.mock.calls.length;
}

it('reports no connection while offline', () => {
  expect(countConnections([OFFLINE])).toBe(0);
});

it('reports a repeated state once', () => {
  expect(countConnections([WIFI, WIFI, WIFI])).toBe(1);
});

it.each([
  ['being offline', [WIFI, OFFLINE, WIFI]],
  ['a cellular network', [{ ...WIFI, type: 'CELLULAR' }, WIFI]],
  ['a captive portal', [{ ...WIFI, isInternetReachable: false }, WIFI]],
])('reports a new connection after %s', (_, states) => {
  expect(countConnections(states)).toBe(2);
});
