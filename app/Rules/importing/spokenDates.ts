// Todoist keeps a date as the user typed it: "4 Jan", "in 5 days", "every mon, thu at 7pm".
import type { Day, TimeOfDay, Weekday } from '@Types/time';
import { addDays, isDay } from '@Utils/days';
import { chunksOf } from '@Utils/lists';
import { memoize } from '@Utils/memoize';
import { calendarDayAt, dayPart, instantOf, timePart, wallTimeAt } from '@Utils/wallClock';

import type { Language } from './languages';
import type { ReadingContext, Schedule } from './reading';
import { EVERY_DAY, scheduleOn, WORKDAYS } from './schedules';
import { splitOffTime } from './spokenTimes';
import { readWrittenDate } from './writtenDates';
import { asWritten, instantWritten } from './zones';

export type SpokenDate =
  | { kind: 'day'; day: Day; time: TimeOfDay | null }
  | { kind: 'routine'; schedule: Schedule; time: TimeOfDay | null }
  | { kind: 'otherRepeat' | 'unreadable' };

const LONGEST_PHRASE = 150;
const BOUND = / (starting|from|until|ending)(?: on)? /;
const BETWEEN_WEEKDAYS = / (?:and|und|et|y|e|en) |[ ,、&/]+/;
const DAY_ORDERS = ['dayFirst', 'monthFirst'] as const;
const NUMERIC_DATE = /\d[-/.]\d/;

/** Remembers what it has read, since chrono is too slow to run for every row. */
export const createSpokenDateReader = (
  language: Language,
  { today, dayOrder, parsers }: ReadingContext,
): ((phrase: string) => SpokenDate) => {
  const noon = new Date(instantOf(`${today}T12:00`));

  // A date that is only part of the phrase ("3 days before 4 Jan") would be the wrong one.
  const parseWhole = memoize((text: string) => {
    const [found] = parsers[language.code]().parse(text, noon);
    return found?.text.trim() === text && !found.end ? found.start : null;
  });

  const readDay = (text: string): Day | undefined => {
    const written = readWrittenDate(text, dayOrder, today);
    // chrono would guess which number is the month.
    if (written || NUMERIC_DATE.test(text)) return written?.day;
    const found = parseWhole(text);
    const day = found && calendarDayAt(found.date().getTime());
    if (!isDay(day)) return undefined;
    // A date may be overdue, but a weekday means the coming one.
    return day < today && !found?.isCertain('day') && found?.isCertain('weekday')
      ? addDays(day, 7)
      : day;
  };

  const readWeekday = (name: string): Weekday | undefined => {
    const found = parseWhole(name) ?? parseWhole(name.replace(/s$/, ''));
    return found?.isCertain('weekday') ? ((found.get('weekday') || 7) as Weekday) : undefined;
  };

  const readRepeatDays = (text: string): readonly Weekday[] | undefined => {
    if (language.daily.test(text)) return EVERY_DAY;
    if (language.workdays.test(text)) return WORKDAYS;
    if (!language.every.test(text)) return undefined;
    const names = text.replace(language.every, '').replace(/, /g, ' ').split(BETWEEN_WEEKDAYS);
    const days = names.map(readWeekday);
    return days.every((day) => day !== undefined) ? days : [];
  };

  /** `bounds` alternates a word of `BOUND` with its date. */
  const readSchedule = (days: readonly Weekday[], bounds: readonly string[]): Schedule | null => {
    let [first, last]: [Day, Day | null] = [today, null];
    for (const [word, text = ''] of chunksOf(bounds, 2)) {
      const day = readDay(text);
      // The user is only asked about the order of day and month in plain dates.
      const [one, other] = DAY_ORDERS.map((order) => readWrittenDate(text, order, today)?.day);
      if (!day || one !== other) return null;
      if (word === 'starting' || word === 'from') first = day;
      else last = day;
    }
    return scheduleOn(days, first, last, today);
  };

  return memoize((phrase: string): SpokenDate => {
    if (phrase.length > LONGEST_PHRASE) return { kind: 'unreadable' };
    const written = readWrittenDate(phrase, dayOrder, today);
    if (written) {
      // A spreadsheet gives a plain date the time 00:00.
      if (!written.time) return { kind: 'day', day: written.day, time: null };
      const instant = written.offset === undefined ? null : instantWritten(written);
      const at = instant === null ? asWritten(written) : wallTimeAt(instant);
      return { kind: 'day', day: dayPart(at), time: timePart(at) };
    }

    const [text, time] = splitOffTime(phrase);
    const [repeat = '', ...bounds] = text.split(BOUND);
    const days = readRepeatDays(repeat);
    if (days) {
      const schedule = readSchedule(days, bounds);
      return schedule ? { kind: 'routine', schedule, time } : { kind: 'otherRepeat' };
    }
    const day = readDay(text);
    return day ? { kind: 'day', day, time } : { kind: 'unreadable' };
  });
};
