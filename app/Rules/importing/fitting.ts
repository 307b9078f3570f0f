import { MAX_LENGTH } from '@Constants/limits';
import { UNNAMED_LIST } from '@Constants/strings/importedRows';
import { fitsLength, lengthOf, splitAtLength } from '@Utils/text';

import { keepInMemo, type Reading } from './reading';

const oneLine = (text: string): string =>
  text.includes('\n')
    ? text
        .split('\n')
        .map((line) => line.trim())
        .filter(Boolean)
        .join(' ')
    : text.trim();

const paragraphs = (...texts: string[]): string => texts.filter(Boolean).join('\n\n');

/** The text gives way first, so that a long note does not push out a date or a repeat. */
const shortenedMemo = (text: string, leftovers: string): string => {
  const [tail] = splitAtLength(paragraphs('…', leftovers), MAX_LENGTH.memo / (text ? 2 : 1));
  return splitAtLength(text, MAX_LENGTH.memo - lengthOf(tail))[0] + tail;
};

/** Brings the names within their limits, and moves the leftovers into the memo. */
export const fitToLimits = (reading: Reading): void => {
  const [title, restOfTitle] = splitAtLength(oneLine(reading.title), MAX_LENGTH.title);
  reading.title = title.trimEnd();
  if (!title) reading.skipped ??= 'noTitle';
  if (restOfTitle) reading.adjustments.push('longTitle');

  const wholeName = oneLine(reading.goalName) || UNNAMED_LIST;
  const [goalName, restOfName] = splitAtLength(wholeName, MAX_LENGTH.goalName);
  reading.goalName = goalName.trimEnd();
  if (restOfName) keepInMemo(reading, 'list', wholeName, 'longGoalName');

  const text = paragraphs(restOfTitle && `…${restOfTitle}`, reading.memo);
  const leftovers = reading.leftovers.splice(0).join('\n');
  reading.memo = paragraphs(text, leftovers);
  if (reading.schedule && reading.memo) reading.adjustments.push('routineMemo');
  if (fitsLength(reading.memo, MAX_LENGTH.memo)) return;
  reading.memo = shortenedMemo(text, leftovers);
  reading.adjustments.push('longMemo');
};
