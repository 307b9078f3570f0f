// chrono finds a date in "Call May" and "Run 30 min", so it is shown only endings of these shapes.
import type { Chrono } from 'chrono-node/en';

import type { Day, Instant, TimeOfDay, WallTime } from '@Types/time';
import { addDays, isDay, twoDigits } from '@Utils/days';
import { calendarDayAt, instantOf, isTimeOfDay, plannerDayAt, wallTimeOn } from '@Utils/wallClock';

export type DateParser = Pick<Chrono, 'parse'>;

export interface DatedLine {
  title: string;
  /** The ending that was read as a date or a time. */
  phrase: string;
  date: Day;
  reminderAt: WallTime | null;
}

interface LineContext {
  /** The day whose list the line is typed in. */
  day: Day;
  now: Instant;
  dayStartsAt: number;
}

const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|thu(?:rs?)?|fri';
/** These are ordinary words too, and need "on", "next" or a time beside them. */
const WORDLIKE_WEEKDAY = 'wed|sat|sun';
const ANY_WEEKDAY = `${WEEKDAY}|${WORDLIKE_WEEKDAY}`;
const MONTH =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?';
const NTH = '\\d\\d?(?:st|nd|rd|th)?';
const DAY = [
  'today|tonight|tomorrow|tmrw?',
  WEEKDAY,
  `(?:on|by|due|this|next) (?:${ANY_WEEKDAY})`,
  'in (?:\\d{1,3}|a|one|two|three) (?:day|week|month)s?',
  `(?:${NTH} (?:of )?(?:${MONTH})|(?:${MONTH}) ${NTH})(?:,? 20\\d\\d)?`,
  '20\\d\\d-\\d\\d-\\d\\d',
].join('|');
// With nothing else to mark it as a time, 14:30 is one but 3:16 and 13:34 are verses or scores.
const TIME = [
  '(?:(?:at|by|@) )?(?:\\d\\d?(?:[:.]\\d\\d)? ?[ap]\\.?m\\.?|\\d\\d:\\d[05]|noon)',
  '(?:at|by|@) \\d\\d?:\\d\\d',
].join('|');
const LEAD = '(?:(?:due )?(?:on|by|due) )?';

const DAY_ALONE = new RegExp(`^${LEAD}(${DAY})$`, 'i');
const TIME_ALONE = new RegExp(`^(?:${TIME})$`, 'i');
const SOME_DAY = `${LEAD}(${DAY}|${WORDLIKE_WEEKDAY})`;
const DAY_THEN_TIME = new RegExp(`^${SOME_DAY},? (${TIME}|\\d\\d?:\\d\\d)$`, 'i');
const TIME_THEN_DAY = new RegExp(`^(${TIME}),? ${SOME_DAY}$`, 'i');
const BARE_WEEKDAY = new RegExp(`^(?:${ANY_WEEKDAY})$`, 'i');
const ACRONYM = /\b(?:SAT|SUN|WED|MON)\b/;
/** A title that ends like this is unfinished without what follows: "Pack for tomorrow". */
const OPEN_ENDED = new RegExp(
  `(?:^|\\s)(?:the|an|my|our|of|for|from|to|till?|until|since|before|after|about|than|under|and|or|every|each|other|last|next|this|at|by|black|good|cyber|easter|palm|ash|high|[-–&]|${DAY})$`,
  'i',
);
const RACE_TIME = /^ in \d\d:\d\d/i;
const LONGEST_PHRASE_WORDS = 9;

const partsOf = (phrase: string): { dayText?: string; timeText?: string } | null => {
  if (ACRONYM.test(phrase)) return null;
  if (TIME_ALONE.test(phrase)) return { timeText: phrase };
  const dayFirst = DAY_ALONE.exec(phrase) ?? DAY_THEN_TIME.exec(phrase);
  if (dayFirst) return { dayText: dayFirst[1], timeText: dayFirst[2] };
  const timeFirst = TIME_THEN_DAY.exec(phrase);
  return timeFirst && { timeText: timeFirst[1], dayText: timeFirst[2] };
};

const readDay = (text: string, parser: DateParser, today: Day): Day | null => {
  const [found] = parser.parse(text, new Date(instantOf(`${today}T12:00`)), { forwardDate: true });
  // In "30 Feb" chrono settles for the month, and in "May 45" it sees a year.
  if (found?.text !== text) return null;
  const { start } = found;
  const namesDay =
    start.isCertain('day') || start.isCertain('weekday') || !/^(?!in ).*\d/i.test(text);
  const day = calendarDayAt(start.date().getTime());
  return namesDay && isDay(day) ? day : null;
};

const readTime = (text: string, parser: DateParser, now: Instant): TimeOfDay | null => {
  const start = parser.parse(text, new Date(now))[0]?.start;
  const time = start && [start.get('hour') ?? 0, start.get('minute') ?? 0].map(twoDigits).join(':');
  return isTimeOfDay(time) ? time : null;
};

const readPhrase = (
  { dayText, timeText }: { dayText?: string; timeText?: string },
  parser: DateParser,
  { day, now, dayStartsAt }: LineContext,
): Pick<DatedLine, 'date' | 'reminderAt'> | null => {
  const today = plannerDayAt(now, dayStartsAt);
  const named = dayText ? readDay(dayText, parser, today) : day;
  if (!named || !timeText) return named && { date: named, reminderAt: null };
  const isEvening = /^tonight$/i.test(dayText ?? '') && /\b(?:[5-9]|1[01]):\d\d$/.test(timeText);
  const time = readTime(isEvening ? `${timeText}pm` : timeText, parser, now);
  if (!time) return null;

  // A time that has passed today means its next turn, where the words allow that.
  const daysToNextTurn = dayText ? 7 * Number(BARE_WEEKDAY.test(dayText)) : Number(day === today);
  return (
    [named, addDays(named, daysToNextTurn)]
      .map((date) => ({ date, reminderAt: wallTimeOn(date, time, dayStartsAt) }))
      .find(({ reminderAt }) => instantOf(reminderAt) > now) ?? null
  );
};

/** Reads "essay friday 7pm". Null when the whole line is the title. */
export const readDatedLine = (
  text: string,
  parser: DateParser,
  context: LineContext,
): DatedLine | null => {
  for (const { index } of [...text.matchAll(/\S+/g)].slice(-LONGEST_PHRASE_WORDS)) {
    const phrase = text.slice(index).trim().replace(/\s+/g, ' ');
    const parts = partsOf(phrase);
    if (!parts) continue;
    const title = text.slice(0, index).trim().replace(/,$/, '').trim();
    if (!title) return null;
    if (OPEN_ENDED.test(title) || RACE_TIME.test(`${title.slice(-3)} ${phrase}`)) continue;
    const placement = readPhrase(parts, parser, context);
    return placement && { title, phrase, ...placement };
  }
  return null;
};
