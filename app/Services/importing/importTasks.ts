// An import is three calls: `chooseImportFiles`, `previewImport`, `applyImport`. Only the last writes.
import { ADJUSTMENT_REASONS, SKIP_REASONS } from '@Constants/strings/importedRows';
import { type DayOrderQuestion, provenOrder } from '@Rules/importing/dayOrder';
import { goalFinder } from '@Rules/importing/matching';
import type { Reading } from '@Rules/importing/reading';
import { ImportRefusal, type RefusalReason } from '@Rules/importing/refusal';
import type { ImportKind } from '@Rules/importing/table';
import type { DayOrder } from '@Rules/importing/writtenDates';
import type { Planner } from '@Store/planner';
import type { StampedRecord } from '@Types/records';
import { memoize, memoizeByObject, remembered } from '@Utils/memoize';
import { forEachPaced, inHalf, type ReportProgress } from '@Utils/pacing';

import { findKnownRows } from './findKnownRows';
import { type ImportFile, readRows, readTables } from './readFiles';
import { storeRows } from './storeRows';
import { undoImport } from './undoImport';

export interface ChosenFiles {
  outcome: 'chosen';
  files: readonly ImportFile[];
  /** When there is one, put it to the user and give `previewImport` the answer. */
  question: DayOrderQuestion | null;
}

export type FileChoice =
  | ChosenFiles
  | { outcome: 'cancelled' }
  | { outcome: 'refused'; reason: RefusalReason; message: string };

export interface ImportCounts {
  /** `done` and `inbox` are among these. */
  tasks: number;
  done: number;
  inbox: number;
  routines: number;
}

export interface RowNotice {
  fileName: string;
  row: number;
  /** Empty when the row has none. */
  title: string;
  /** Ready to show. */
  reasons: string[];
}

export interface GoalPreview {
  name: string;
  /** What an archived goal receives stays off Today and the Inbox until it is unarchived. */
  standing: 'new' | 'existing' | 'archived';
  rows: number;
}

export interface ImportPreview {
  files: { name: string; kind: ImportKind }[];
  /** What would be added. */
  counts: ImportCounts;
  /** Empty when there is nothing to add. */
  goals: GoalPreview[];
  skipped: RowNotice[];
  /** Rows that are imported, but shortened or with something moved to the memo. */
  adjusted: RowNotice[];
  /** For `applyImport`. */
  readings: readonly Reading[];
}

export interface ImportResult {
  /** When `interrupted`, what was added stays, and applying the preview again adds the rest. */
  outcome: 'imported' | 'interrupted';
  /** What interrupted it. */
  cause?: unknown;
  added: ImportCounts;
  /** Covers earlier attempts with this preview too. If it rejects, it can be called again. */
  undo(onProgress?: ReportProgress): Promise<void>;
}

const LOCK = 'import';

const recordsMadeFrom = memoizeByObject<ImportPreview, StampedRecord[]>(() => []);

const noCounts = (): ImportCounts => ({ tasks: 0, done: 0, inbox: 0, routines: 0 });

const countIn = (counts: ImportCounts, { schedule, done, date }: Reading): void => {
  counts[schedule ? 'routines' : 'tasks']++;
  if (done) counts.done++;
  if (!schedule && !date) counts.inbox++;
};

/** Opens the picker, so call it straight from a tap. One refused file refuses the whole choice. */
export const chooseImportFiles = async (
  planner: Planner,
  onProgress?: ReportProgress,
): Promise<FileChoice> => {
  const picked = await planner.device.files.pick('text/csv', 'several');
  if (picked.length === 0) return { outcome: 'cancelled' };
  try {
    const files = await readTables(picked, planner.store.getState().today, onProgress);
    const undecided = files.find(({ clues }) => clues.doubt && !provenOrder(clues));
    return { outcome: 'chosen', files, question: undecided?.clues.doubt ?? null };
  } catch (error) {
    if (!(error instanceof ImportRefusal)) throw error;
    return { outcome: 'refused', reason: error.reason, message: error.message };
  }
};

export const previewImport = async (
  planner: Planner,
  { files, question }: ChosenFiles,
  answer?: DayOrder,
  onProgress?: ReportProgress,
): Promise<ImportPreview> => {
  if (question && !answer) throw new Error('The order of day and month has not been answered');

  const { today } = planner.store.getState();
  const all = await readRows(
    files,
    { today, dayOrder: answer ?? 'dayFirst' },
    inHalf('first', onProgress),
  );
  const readings = all.filter(({ skipped }) => !skipped);
  const known = await findKnownRows(planner, readings, inHalf('second', onProgress));

  const counts = noCounts();
  const skipped: RowNotice[] = [];
  const adjusted: RowNotice[] = [];
  const findGoal = goalFinder(planner.store.getState().goals);
  const goals = new Map<string, GoalPreview>();
  const goalPreviewFor = memoize((written: string): GoalPreview => {
    const goal = findGoal(written);
    const standing = !goal ? 'new' : goal.archived ? 'archived' : 'existing';
    return remembered(goals, goal?.name ?? written, (name): GoalPreview => ({
      name,
      standing,
      rows: 0,
    }));
  });

  await forEachPaced(all, (reading) => {
    const { fileName, row, title, adjustments, schedule } = reading;
    const whyKnown = schedule ? 'routineAlreadyHere' : 'alreadyHere';
    const why = reading.skipped ?? (known.has(reading) ? whyKnown : null);
    if (why) {
      skipped.push({ fileName, row, title, reasons: [SKIP_REASONS[why]] });
      return;
    }
    countIn(counts, reading);
    goalPreviewFor(reading.goalName).rows++;
    const reasons = adjustments.map((reason) => ADJUSTMENT_REASONS[reason]);
    if (reasons.length > 0) adjusted.push({ fileName, row, title, reasons });
  });
  onProgress?.(1, 1);
  const kinds = files.map(({ fileName, kind }) => ({ name: fileName, kind }));
  return { files: kinds, counts, goals: [...goals.values()], skipped, adjusted, readings };
};

/** Matches the rows afresh, so a second tap, or a sync since the preview, makes no duplicates. */
export const applyImport = (
  planner: Planner,
  preview: ImportPreview,
  onProgress?: ReportProgress,
): Promise<ImportResult> =>
  planner.device.exclusively(LOCK, async () => {
    const added = noCounts();
    const made = recordsMadeFrom(preview);
    const undo: ImportResult['undo'] = (onUndoProgress) =>
      planner.device.exclusively(LOCK, () => undoImport(planner, made, onUndoProgress));
    const onStored = (rows: Reading[], records: StampedRecord[]): void => {
      for (const row of rows) countIn(added, row);
      made.push(...records);
    };
    try {
      const known = await findKnownRows(planner, preview.readings);
      const fresh = preview.readings.filter((reading) => !known.has(reading));
      await storeRows(planner, fresh, onStored, onProgress);
      return { outcome: 'imported', added, undo };
    } catch (cause) {
      return { outcome: 'interrupted', cause, added, undo };
    }
  });
