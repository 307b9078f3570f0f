import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Task } from '@Types/entities';
import { memoizeByObject } from '@Utils/memoize';

/** One pattern for each word. A task matches when its title and memo hold them all. */
export type Query = readonly RegExp[];

export interface Piece {
  text: string;
  isMatch: boolean;
}

const BEYOND_ASCII = /[^\t-~]/;
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u0652]|\ufe0f/g;
/** What Unicode does not split into a plain letter and a mark. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');
const EXCERPT = { lead: 24, length: 120 };

// Korean syllables come apart into letters, so a word is found while it is still being composed.
// ASCII is left alone: the patterns ignore its case, and the text need not be held twice.
const folded = (text: string): string =>
  BEYOND_ASCII.test(text)
    ? text
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENTS, '')
        .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter)
    : text;

export const queryOf = (typed: string): Query =>
  (folded(typed).match(/\S+/g) ?? []).map(
    (word) => new RegExp(word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'), 'i'),
  );

const foldedTexts = memoizeByObject((tasks: readonly Task[]) => ({
  titles: tasks.map(({ title }) => folded(title)),
  memos: tasks.map(({ memo }) => folded(memo)),
}));

/** An empty query finds nothing, but leaves the list ready for the next. */
export const matchesAmong = (tasks: readonly Task[], query: Query): Task[] => {
  const { titles, memos } = foldedTexts(tasks);
  if (query.length === 0) return [];
  const holds = (word: RegExp, text = ''): boolean => text !== '' && word.test(text);
  return tasks.filter((_task, index) =>
    query.every((word) => holds(word, titles[index]) || holds(word, memos[index])),
  );
};

/** The text in pieces, with the first match of each word marked in whole characters. */
export const markedPieces = (text: string, query: Query): Piece[] => {
  const characters = [...splitGraphemes(text)];
  const plain = characters.map(folded);
  const whole = plain.join('');
  const matches = query.map((word) => word.exec(whole)).filter((match) => match !== null);
  const pieces: Piece[] = [];
  let end = 0;
  characters.forEach((character, position) => {
    const start = end;
    end += plain[position]?.length ?? 0;
    const isMatch = matches.some(
      (match) => match.index < end && match.index + match[0].length > start,
    );
    const last = pieces[pieces.length - 1];
    if (last?.isMatch === isMatch) last.text += character;
    else pieces.push({ text: character, isMatch });
  });
  return pieces;
};

/** The position in a text of what stands at `index` once it is folded. */
const unfoldedIndex = (text: string, index: number): number => {
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (folded(text.slice(0, middle)).length < index) low = middle + 1;
    else high = middle;
  }
  return low;
};

/** The bit of a memo around its first match, on one line. Null when nothing in it matches. */
export const excerptOf = (memo: string, query: Query): string | null => {
  const line = memo.replace(/\s+/g, ' ');
  const plain = folded(line);
  const first = Math.min(...query.map((word) => word.exec(plain)?.index ?? Infinity));
  if (first === Infinity) return null;

  const at = unfoldedIndex(line, first);
  const lead = Array.from(line.slice(0, at)).slice(-EXCERPT.lead).join('');
  const rest = Array.from(line.slice(at)).slice(0, EXCERPT.length).join('');
  const opening = lead.length < at ? `…${lead.replace(/^\S* /, '')}` : lead;
  return `${opening}${rest}${at + rest.length < line.length ? '…' : ''}`;
};
