import { MAX_BACKUP_MEGABYTES } from '../limits';

export const BACKUP_ERRORS = {
  foreign: 'This file is not a Dayrondo backup. Choose one that was made with Save backup.',
  cutShort: 'This file is cut short. It may not have finished downloading or copying.',
  damaged: 'This backup is damaged and can’t be read. Try another copy of it.',
  newer: 'This backup is from a newer version of Dayrondo. Update the app to restore it.',
  tooLarge: `This file is over ${MAX_BACKUP_MEGABYTES} MB, which is the most that can be restored.`,
} as const;
