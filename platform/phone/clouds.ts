import { Platform } from 'react-native';

import { DRIVE_WORDING, ICLOUD_WORDING } from '@Constants/strings/clouds';
import type { Cloud } from '@Types/cloud';

import { lazyCloud } from '../clouds/lazyCloud';

const iCloud = (): Cloud =>
  lazyCloud({ id: 'icloud', wording: ICLOUD_WORDING, onByDefault: true }, async () =>
    (await import('./iCloud')).createICloudAccess(),
  );

const drive = (iosClientId?: string): Cloud =>
  lazyCloud({ id: 'drive', wording: DRIVE_WORDING, onByDefault: false }, async () =>
    (await import('./googleDrive')).createPhoneDrive(iosClientId),
  );

export const createPhoneClouds = (): Cloud[] => {
  if (Platform.OS !== 'ios') {
    return process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID ? [drive()] : [];
  }
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  return clientId ? [iCloud(), drive(clientId)] : [iCloud()];
};
