import type { Cloud } from '@Types/cloud';

export const ICLOUD_WORDING: Cloud['wording'] = {
  name: 'iCloud',
  connect: 'Use iCloud',
  hint: 'Keeps your iPhone and iPad the same, through the Dayrondo folder in iCloud Drive.',
};

export const DRIVE_WORDING: Cloud['wording'] = {
  name: 'Google Drive',
  connect: 'Connect Google Drive',
  hint: 'Works on every device. Dayrondo sees only its own hidden folder, never your other files.',
};

export const BROWSER_DRIVE_WORDING: Cloud['wording'] = {
  ...DRIVE_WORDING,
  hint: `${DRIVE_WORDING.hint} In a browser, Google asks for one click each hour.`,
};

export const FOLDER_WORDING: Cloud['wording'] = {
  name: 'Synced folder',
  connect: 'Choose folder',
  hint: 'Pick the Dayrondo folder in iCloud Drive to join your iPhone, or any folder your computers keep in sync.',
};
