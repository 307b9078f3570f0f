// Dates and times as programs and spreadsheets write them. Free text is for spokenDates.ts.
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@Constants/durations';
import type { Day } from '@Types/time';
import { isDay, twoDigits } from '@Utils/days';

import { plainForm } from './writtenValues';

export type DayOrder = 'dayFirst' | 'monthFirst';

export interface WrittenDate {
  day: Day;
  /** Milliseconds after midnight, when a time is written. */
  time?: number;
  /** Milliseconds ahead of UTC, when the text says. */
  offset?: number;
}

/** What TickTick and the export write, which is nearly every date there is to read. */
const USUAL = /^\d{4}-\d\d-\d\d(?:[T ](?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d\+0000)?)?$/;

const CLOCK =
  /(?:(오전|오후|午前|午後|上午|下午) ?)?(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\.?)? ?(z|utc|gmt)? ?(?:([+-])(\d\d):?(\d\d)?)?$/;
const AFTERNOON = ['p', '오후', '午後', '下午'];
const BEFORE_CLOCK = /(?: at)?[ ,]+$|(\d)t$/;

const YEAR_FIRST =
  /^(\d{4}) ?[-/.년年 ] ?(\d\d?) ?[-/.월月 ] ?(\d\d?) ?[.일日]?(?: ?\(.\)| .요일)?$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?) ?[-/.] ?(\d\d?)(?: ?[-/.] ?(\d{4}|\d\d))?\.?$/;
const WEEKDAY_IN_FRONT = /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?|[a-zà-û-]+\.?,) /;
const DAY_THEN_NAME =
  /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*(?:of |de )?([a-zà-û]{3,10})\.?(?:[-/, ]*(?:de )?(\d{4}|\d\d))?$/;
const NAME_THEN_DAY = /^([a-z]{3,9})[-/. ]+(\d\d?)(?:st|nd|rd|th)?(?:[-/, ]+(\d{4}|\d\d))?$/;

/** A date cell that has lost its format shows the days since 30 December 1899. */
const SERIAL = /^[3-6]\d{4}(?:[.,]\d+)?$/;
const SERIAL_OF_1970 = 25_569;

const LONGEST_DATE = 64;

/** In English, German, French, Spanish, Italian, Portuguese and Dutch. */
const MONTH_NAMES = [
  /^(jan|jän|ene|gen)/,
  /^(feb|fév|fev)/,
  /^(mar|mär|mrz|maa|mrt)/,
  /^(apr|avr|abr)/,
  /^(may|mai|mag|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aoû|ago)/,
  /^(sep|set)/,
  /^(oct|okt|ott|out)/,
  /^nov/,
  /^(dec|déc|dez|dic)/,
];

export const onTwentyFourHours = (hour: number, half: string | undefined): number =>
  half && hour <= 12 ? (hour % 12) + (AFTERNOON.includes(half) ? 12 : 0) : hour;

const fullYear = (year: string): number =>
  Number(year) + (year.length > 2 ? 0 : Number(year) < 70 ? 2000 : 1900);

const nearestYear = (month: number, today: Day): number =>
  Number(today.slice(0, 4)) + Math.round((Number(today.slice(5, 7)) - month) / 12);

const readDay = (text: string, order: DayOrder, today?: Day): Day | undefined => {
  const dayOf = (year: string | undefined, month: unknown, date: unknown): Day | undefined => {
    const inYear = year ? fullYear(year) : today && nearestYear(Number(month), today);
    const day = `${inYear}-${twoDigits(Number(month))}-${twoDigits(Number(date))}`;
    return isDay(day) ? day : undefined;
  };
  const monthNamed = (name = ''): number => MONTH_NAMES.findIndex((month) => month.test(name)) + 1;

  let parts = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (parts) return dayOf(parts[1], parts[2], parts[3]);
  const bare = text.replace(WEEKDAY_IN_FRONT, '');
  if ((parts = YEAR_LAST.exec(bare))) {
    const dayFirst = dayOf(parts[3], parts[2], parts[1]);
    const monthFirst = dayOf(parts[3], parts[1], parts[2]);
    return order === 'dayFirst' ? (dayFirst ?? monthFirst) : (monthFirst ?? dayFirst);
  }
  if ((parts = DAY_THEN_NAME.exec(bare))) return dayOf(parts[3], monthNamed(parts[2]), parts[1]);
  if ((parts = NAME_THEN_DAY.exec(bare))) return dayOf(parts[3], monthNamed(parts[1]), parts[2]);
  return undefined;
};

const readSerial = (text: string): WrittenDate => {
  const days = Number(text.replace(',', '.')) - SERIAL_OF_1970;
  const at = Math.round((days * DAY_MS) / SECOND_MS) * SECOND_MS;
  const day = new Date(at).toISOString().slice(0, 10) as Day;
  return Number.isInteger(days) ? { day } : { day, time: at % DAY_MS };
};

const readUsual = (cell: string): WrittenDate | undefined => {
  const day = cell.slice(0, 10);
  if (!isDay(day)) return undefined;
  if (cell === day) return { day };
  const numberAt = (start: number): number => Number(cell.slice(start, start + 2));
  const time = numberAt(11) * HOUR_MS + numberAt(14) * MINUTE_MS + numberAt(17) * SECOND_MS;
  return cell.endsWith('+0000') ? { day, time, offset: 0 } : { day, time };
};

/**
 * `order` decides only where both readings are dates. A date without a year is read only when
 * `today` is given, and takes the nearest year.
 */
export const readWrittenDate = (
  cell: string,
  order: DayOrder,
  today?: Day,
): WrittenDate | undefined => {
  if (!cell || cell.length > LONGEST_DATE) return undefined;
  if (USUAL.test(cell)) return readUsual(cell);
  const text = plainForm(cell);
  if (SERIAL.test(text)) return readSerial(text);

  const clock = CLOCK.exec(text);
  const dayText = clock ? text.slice(0, clock.index).replace(BEFORE_CLOCK, '$1') : text;
  const day = readDay(dayText, order, today);
  if (!day || !clock) return day && { day };

  const [, halfBefore, hour, minute, second = 0, halfAfter, utc, sign, hours = 0, minutes = 0] =
    clock;
  const hourOfDay = onTwentyFourHours(Number(hour), halfBefore ?? halfAfter);
  if (hourOfDay > 23 || Number(minute) > 59 || Number(second) > 59) return undefined;
  const time = hourOfDay * HOUR_MS + Number(minute) * MINUTE_MS + Number(second) * SECOND_MS;
  const ahead = Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
  return utc || sign ? { day, time, offset: sign === '-' ? -ahead : ahead } : { day, time };
};
