/** `YYYY-MM-DD`, the same in every time zone. Days compare as strings. */
export type Day = `${number}-${number}-${number}`;

/** `YYYY-MM`. */
export type Month = `${number}-${number}`;

/** `HH:mm` on a 24-hour clock. */
export type TimeOfDay = `${number}:${number}`;

/** What the clock on the wall reads, wherever the user is. */
export type WallTime = `${Day}T${TimeOfDay}`;

/** Milliseconds since 1970. */
export type Instant = number;

/** 1 is Monday and 7 is Sunday, whichever day the week starts on. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

export type WeekStart = 'sun' | 'mon';
