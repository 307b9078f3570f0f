// A leading apostrophe keeps a spreadsheet from running a cell. Text that already looks guarded
// gets one more, so that taking one off always gives back what the user wrote.

/** Papa Parse's own pattern misses a formula that has a second line or a space in front. */
export const NEEDS_GUARD = /^'*(?:\t|\s*[=+\-@＝＋－＠])/;

export const withoutGuard = (cell: string): string =>
  cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;
