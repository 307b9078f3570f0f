import { BROWSER_DRIVE_WORDING, FOLDER_WORDING } from '@Constants/strings/clouds';
import type { Cloud } from '@Types/cloud';

import { lazyCloud } from '../clouds/lazyCloud';

const drive = (clientId: string): Cloud =>
  lazyCloud({ id: 'drive', wording: BROWSER_DRIVE_WORDING, onByDefault: false }, async () =>
    (await import('./googleDrive')).createBrowserDrive(clientId),
  );

const directory = (): Cloud =>
  lazyCloud({ id: 'folder', wording: FOLDER_WORDING, onByDefault: false }, async () =>
    (await import('./directory/access')).createDirectoryAccess(),
  );

export const createBrowserClouds = (): Cloud[] => {
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  return [
    ...(clientId ? [drive(clientId)] : []),
    ...('showDirectoryPicker' in window ? [directory()] : []),
  ];
};
