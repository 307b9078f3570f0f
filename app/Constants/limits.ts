/** Longest texts, in characters as a person counts them. */
export const MAX_LENGTH = { goalName: 30, title: 100, memo: 2000, dDayTitle: 40 } as const;

export const ROUTINE_DAYS_AHEAD = 30;
export const DAYS_DELETED_CONTENT_IS_KEPT = 30;
export const RINGS_PER_DATE = 4;
export const PINNED_D_DAYS_SHOWN = 3;
export const LATEST_DAY_START_HOUR = 5;

/** Android's cap on pending notifications, which is lower than iOS's. */
export const REMINDERS_SCHEDULED = 50;
export const LONG_SESSION_HOURS = 12;

export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_IMPORT_MEGABYTES = 50;

/** Long work is stored this many records at a time, so that a tap never waits behind it. */
export const RECORDS_PER_COMMIT = 200;
