import { describe, expect, it, jest } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import Config from 'react-native-config';

import { createPhoneConnectivity, createPhoneHttp, getApiUrl } from './phoneNetwork';

function emitNetworkState(state) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener(state);
}

describe('getApiUrl', () => {
  it('removes a trailing slash', () => {
    Config.API_URL = 'https://api.sorrel.invalid/';
    expect(getApiUrl()).toBe('https://api.sorrel.invalid');
  });

  it('names the missing setting', () => {
    Config.API_URL = undefined;
    expect(getApiUrl).toThrow('API_URL is not set');
  });
});

describe('createPhoneHttp', () => {
  it('forbids caching in each request', async () => {
    const adapter = async config => ({ status: 200, config });
    const { config } = await createPhoneHttp('https://api.sorrel.invalid').get('/sync', { adapter });
    expect(config.headers.get('Cache-Control')).toBe('no-store');
  });
});

describe('createPhoneConnectivity', () => {
  it('disables the reachability request', () => {
    createPhoneConnectivity();
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('maps isConnected %s to isOnline %s', (isConnected, expectedIsOnline) => {
    const connectivity = createPhoneConnectivity();
    emitNetworkState({ isConnected, isInternetReachable: false });
    expect(connectivity.isOnline()).toBe(expectedIsOnline);
  });

  it('notifies a listener until it unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = createPhoneConnectivity().subscribe(listener);
    emitNetworkState({ isConnected: false });
    unsubscribe();
    emitNetworkState({ isConnected: true });
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
