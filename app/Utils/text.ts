import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** In graphemes, so an emoji or an accented letter counts once, however it is encoded. */
export const lengthOf = (text: string): number => [...splitGraphemes(text)].length;

/** The first `limit` graphemes, and the rest. */
export const splitAtLength = (text: string, limit: number): [kept: string, rest: string] => {
  if (text.length <= limit) return [text, ''];
  let end = 0;
  let count = 0;
  for (const character of splitGraphemes(text)) {
    if (count++ === limit) break;
    end += character.length;
  }
  return [text.slice(0, end), text.slice(end)];
};

export const fitsLength = (text: string, limit: number): boolean =>
  splitAtLength(text, limit)[1] === '';
