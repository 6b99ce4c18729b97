import { execFileSync } from 'node:child_process';

import createConfig from '../app.config';

const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  API_URL: 'https://api.example.org',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
};

describe('settings', () => {
  afterEach(() => jest.restoreAllMocks());

  test.each(['API_URL', 'GOOGLE_MAPS_ANDROID_KEY', 'GOOGLE_MAPS_IOS_KEY'])(
    'a release build refuses an empty %s',
    (name) => {
      jest.replaceProperty(process, 'env', { ...RELEASE_ENVIRONMENT, [name]: '' });

      expect(createConfig).toThrow(`A release build needs ${name}.`);
    },
  );

  test('a release build refuses an API_URL without TLS', () => {
    jest.replaceProperty(process, 'env', { ...RELEASE_ENVIRONMENT, API_URL: 'http://example.org' });

    expect(createConfig).toThrow('API_URL must start with https://');
  });

  test('a release build passes API_URL to the app', () => {
    jest.replaceProperty(process, 'env', RELEASE_ENVIRONMENT);

    expect(createConfig().extra.apiUrl).toBe('https://api.example.org');
  });

  test('a development build needs no setting', () => {
    jest.replaceProperty(process, 'env', { NODE_ENV: 'development' });

    expect(createConfig).not.toThrow();
  });
});

describe('native projects', () => {
  let ios;
  let manifest;

  beforeAll(() => {
    const configJson = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      env: { ...process.env, ...RELEASE_ENVIRONMENT },
    });
    const { modResults } = JSON.parse(configJson)._internal;
    ios = modResults.ios;
    manifest = modResults.android.manifest.manifest;
  });

  test('Android requests only the permissions that the app uses', () => {
    const permissionNames = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('Android makes no backup of the app data', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('Android receives its Maps key', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
  });

  test('iOS asks only for location, and explains why', () => {
    const usageDescriptions = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageDescriptions)).toEqual({
      NSLocationWhenInUseUsageDescription: expect.stringContaining('to find stops'),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('the app is closed'),
    });
  });

  test('iOS allows location updates in the background', () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain('location');
  });

  test('iOS allows the retry task', () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  });

  test('iOS allows time-sensitive notifications', () => {
    expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  });

  test('iOS receives its Maps key', () => {
    expect(ios.infoPlist.GMSApiKey).toBe('ios-key');
  });
});
