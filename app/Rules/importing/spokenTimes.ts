import type { TimeOfDay } from '@Types/time';
import { twoDigits } from '@Utils/days';
import { isTimeOfDay } from '@Utils/wallClock';

import { onTwentyFourHours } from './writtenDates';
import { plainForm } from './writtenValues';

const TIME =
  / (?:(at|@|um|à|a las|às|om|오전|오후) ?)?(\d\d?)(?:[:h](\d\d))? ?(?:([ap])m|(uhr|uur|h|시|時))?(?= |$)/g;

/** Takes a time such as "at 7pm" or "um 9 Uhr" out of a phrase, and gives the rest in lower case. */
export const splitOffTime = (typed: string): [rest: string, time: TimeOfDay | null] => {
  const phrase = plainForm(typed).replace(/ noon\b/, ' 12pm');
  for (const match of phrase.matchAll(TIME)) {
    const [whole, lead, hour, minute, half, unit] = match;
    const halfOfDay = half ?? (lead?.startsWith('오') ? lead : undefined);
    const time = `${twoDigits(onTwentyFourHours(Number(hour), halfOfDay))}:${minute ?? '00'}`;
    // A bare number is a count or a day of the month.
    if ((lead ?? minute ?? half ?? unit) && isTimeOfDay(time)) {
      return [phrase.slice(0, match.index) + phrase.slice(match.index + whole.length), time];
    }
  }
  return [phrase, null];
};
