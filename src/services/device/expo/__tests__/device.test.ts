import { getBatteryLevelAsync } from 'expo-battery';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { AppState, Platform } from 'react-native';

import { createExpoDevice } from '@/services/device/expo/device';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('axios', () => ({ getAdapter: (name) => name }));
jest.mock('expo-battery');
jest.mock('expo-haptics');
jest.mock('expo-linking');
jest.mock('expo-localization');
jest.mock('expo-network');
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

const device = createExpoDevice({});

beforeEach(() => jest.resetAllMocks());

test('the token is readable while the phone is locked, from its first write', async () => {
  await device.secureStore.setItem('key', 'token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'token', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

describe('network', () => {
  async function subscribe(initialState, changedState) {
    const listener = jest.fn();
    const initialRead = Promise.resolve(initialState);
    Network.getNetworkStateAsync.mockReturnValue(initialRead);
    device.network.subscribe(listener);
    if (changedState) Network.addNetworkStateListener.mock.calls[0][0](changedState);
    await initialRead;
    return listener.mock.calls.flat();
  }

  test('reads the initial state, which the listener can miss', async () => {
    expect(await subscribe({ isConnected: false })).toEqual([false]);
  });

  test('ignores an initial read that a change has overtaken', async () => {
    expect(await subscribe({ isConnected: false }, { isConnected: true })).toEqual([true]);
  });

  test('takes an unknown state for connected', async () => {
    expect(await subscribe({ isInternetReachable: false })).toEqual([true]);
  });
});

describe('linking', () => {
  test('opens the dialer', async () => {
    await device.linking.openDialer('15');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:15');
  });

  test('opens a text to every contact, with its body escaped', async () => {
    await device.linking.openTextMessage(['+92300', '+92301'], 'Help & ?q=1');
    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'sms:/open?addresses=+92300,+92301&body=Help%20%26%20%3Fq%3D1',
        android: 'sms:+92300,+92301?body=Help%20%26%20%3Fq%3D1',
      }),
    );
  });

  test("opens the phone's maps app", async () => {
    await device.linking.openMaps({ lat: 24.8, lng: 67.1 });
    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?q=24.8,67.1',
        android: 'geo:24.8,67.1?q=24.8,67.1',
      }),
    );
  });
});

describe('app state', () => {
  test('takes the unknown state of a headless launch for background', () => {
    AppState.currentState = 'unknown';
    expect(device.appState.getStatus()).toBe('background');
  });

  test("also reports on Android's focus event", () => {
    device.appState.subscribe(jest.fn());
    expect(AppState.addEventListener.mock.calls.map(([name]) => name)).toEqual(
      Platform.select({ ios: ['change'], android: ['change', 'focus'] }),
    );
  });
});

test.each([
  [0.4, 0.4],
  [-1, null],
])('a battery level of %d is reported as %s', async (level, expectedLevel) => {
  getBatteryLevelAsync.mockResolvedValue(level);
  expect(await device.battery.getLevel()).toBe(expectedLevel);
});

test('locales without a language code are skipped', () => {
  getLocales.mockReturnValue([{ languageCode: null }, { languageCode: 'ur' }]);
  expect(device.locale.getLanguageCodes()).toEqual(['ur']);
});

test('a phone without a vibrator plays no haptics and throws nothing', () => {
  Haptics.impactAsync.mockRejectedValue(new Error('unavailable'));
  expect(() => device.haptics.play('tick')).not.toThrow();
});
