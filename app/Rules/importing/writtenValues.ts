/** In lower case, with full-width characters and odd spaces as their plain forms. */
export const plainForm = (cell: string): string =>
  (/[^ -~]| {2}/.test(cell) ? cell.normalize('NFKC').replace(/\s+/g, ' ') : cell).toLowerCase();

const words = (list: string): Set<string> => new Set(list.split(/,\s*/));

// With what TRUE and FALSE become in spreadsheets of other languages.
const YES = words(`yes, y, true, t, 1, x, [x], done, complete, completed, finished, checked, ok,
  ✓, ✔, ☑, ✅, o, ○, wahr, ja, erledigt, vrai, oui, fait, verdadero, sí, si, sì, hecho, vero,
  verdadeiro, sim, waar, sant, prawda, tak, истина, да, 예, 네, 완료, はい, 完了, 是, 完成`);

const NO = words(`, no, n, false, f, 0, -, –, [ ], [], not done, undone, open, todo, to do, pending,
  incomplete, not completed, unfinished, unchecked, not started, in progress, ☐, ✗, ✘, ❌, ×,
  falsch, nein, offen, faux, non, falso, não, onwaar, nee, falskt, fałsz, nie, ложь, нет, 아니요,
  아니오, 미완료, いいえ, 未完了, 否, 未完成`);

/** A blank cell is a no. Undefined when the cell says neither. */
export const readYesOrNo = (cell: string): boolean | undefined => {
  const word = plainForm(cell).replace(/\uFE0F|[.,]0*$/, '');
  return YES.has(word) || (NO.has(word) ? false : undefined);
};

const LONGEST_MINUTES = 1_000_000;

/** The export writes whole minutes, so three digits after a mark are thousands. */
const GROUPED = /^[1-9]\d{0,2}([,.'’ ])\d{3}(?:(?!\1)[.,]\d+)?$/;
const PLAIN = /^\d*(?:[.,]\d+)?(?:e[+-]?\d+)?$/;

/** Gives seconds. A blank cell is none. Undefined when the cell is not a number of minutes. */
export const readMinutes = (cell: string): number | undefined => {
  const text = plainForm(cell).replace(/ ?(?:m|mins?|minutes?)$|^[-–]$/, '');
  const ungrouped = GROUPED.test(text) ? text.replace(/\D/, '') : text;
  const minutes = PLAIN.test(ungrouped) ? Number(ungrouped.replace(',', '.')) : NaN;
  return minutes < LONGEST_MINUTES ? Math.round(minutes * 60) : undefined;
};

/** A code such as a status or a priority, also as "2.0". NaN when the cell holds no number. */
export const readCode = (cell: string): number =>
  cell ? Number(plainForm(cell).replace(/[−–]/, '-').replace(',', '.')) : NaN;
