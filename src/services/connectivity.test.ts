import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createPhoneConnectivity } from './connectivity';

beforeEach(() => jest.clearAllMocks());

test('turns off the reachability requests', () => {
  createPhoneConnectivity();
  const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  { isConnected: true, isOnline: true },
  { isConnected: null, isOnline: true },
  { isConnected: false, isOnline: false },
])('maps isConnected $isConnected to isOnline $isOnline', ({ isConnected, isOnline }) => {
  const connectivity = createPhoneConnectivity();
  const [notifyListener] = jest.mocked(NetInfo.addEventListener).mock.calls[0];

  // With its requests off, NetInfo on iOS always reports the internet as unreachable.
  notifyListener({ isConnected, isInternetReachable: false } as NetInfoState);

  expect(connectivity.getState()).toEqual({ isOnline });
});
