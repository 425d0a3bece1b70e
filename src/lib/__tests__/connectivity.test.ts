import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { monitorConnectivity } from '../connectivity';

function reportReachability(isInternetReachable) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener({ isInternetReachable });
}

beforeEach(() => {
  monitorConnectivity('https://api.laqta.test/health');
  reportReachability(false);
});

it('stays offline while a check is in progress', () => {
  reportReachability(null);

  expect(onlineManager.isOnline()).toBe(false);
});

it('goes online when the API answers on a network that Android reports as unreachable', async () => {
  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;

  await reachabilityTest({ status: 204 });

  expect(onlineManager.isOnline()).toBe(true);
});
