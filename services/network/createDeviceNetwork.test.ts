import { addNetworkStateListener } from 'expo-network';

import { createDeviceNetwork } from './createDeviceNetwork';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

it.each([
  { isConnected: true, expected: 1 },
  { isConnected: false, expected: 0 },
])(
  'reports $expected connections when isConnected is $isConnected',
  ({ isConnected, expected }) => {
    const listener = jest.fn();
    createDeviceNetwork().watchConnections(listener);
    jest.mocked(addNetworkStateListener).mock.lastCall![0]({ isConnected });
    expect(listener).toHaveBeenCalledTimes(expected);
  },
);
