import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { LinkingService } from '../types';

async function openUrl(urls: { ios: string; android: string }): Promise<void> {
  await Linking.openURL(Platform.OS === 'ios' ? urls.ios : urls.android);
}

export const linking: LinkingService = {
  async openDialer(phone) {
    await Linking.openURL(`tel:${phone}`);
  },
  openTextMessage(phones, body) {
    const recipients = phones.join(',');
    const encodedBody = encodeURIComponent(body);
    // iOS keeps only the first recipient of a standard sms: URL.
    return openUrl({
      ios: `sms:/open?addresses=${recipients}&body=${encodedBody}`,
      android: `sms:${recipients}?body=${encodedBody}`,
    });
  },
  openMaps: ({ lat, lng }) =>
    openUrl({
      ios: `https://maps.apple.com/?q=${lat},${lng}`,
      android: `geo:${lat},${lng}?q=${lat},${lng}`,
    }),
  openSettings: () => Linking.openSettings(),
};
