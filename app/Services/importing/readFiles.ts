import { MAX_IMPORT_MEGABYTES } from '@Constants/limits';
import { type DayOrderClues, gatherClues, provenOrder } from '@Rules/importing/dayOrder';
import { fitToLimits } from '@Rules/importing/fitting';
import { READERS } from '@Rules/importing/readers';
import type { Reading, ReadingContext } from '@Rules/importing/reading';
import { ImportRefusal } from '@Rules/importing/refusal';
import {
  PIECE_BYTES,
  readTableHead,
  type Row,
  rowBatches,
  type Table,
} from '@Rules/importing/table';
import type { PickedFile } from '@Types/fileExchange';
import type { Day } from '@Types/time';
import { sumOf } from '@Utils/lists';
import { breathe, forEachPaced, type ReportProgress } from '@Utils/pacing';

export interface ImportFile extends Table {
  clues: DayOrderClues;
}

const MAX_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

/** Throws an `ImportRefusal` for the first file that can't be imported. */
export const readTables = async (
  picked: readonly PickedFile[],
  today: Day,
  onProgress?: ReportProgress,
): Promise<ImportFile[]> => {
  const tooLarge = picked.find(({ size }) => size > MAX_BYTES);
  if (tooLarge) throw new ImportRefusal('tooLarge', tooLarge.name);

  const pieces = sumOf(picked, ({ size }) => Math.ceil(size / PIECE_BYTES));
  let piecesRead = 0;
  const report = (): void => onProgress?.(piecesRead, pieces);
  const files: ImportFile[] = [];
  for (const one of picked) {
    const bytes = await one.bytes().catch(() => {
      throw new ImportRefusal('unreadable', one.name);
    });
    const file: ImportFile = {
      ...readTableHead(one.name, bytes),
      rows: [],
      clues: { proven: new Set() },
    };
    const take = (rows: Row[]): void => {
      piecesRead++;
      for (const row of rows) {
        file.rows.push(row);
        gatherClues(file.clues, file, row, today);
      }
    };
    await forEachPaced(rowBatches(file, bytes), take, report);
    files.push(file);
    report();
  }
  return files;
};

/** The context's day order holds for the files that prove none of their own. */
export const readRows = async (
  files: readonly ImportFile[],
  context: Omit<ReadingContext, 'parsers'>,
  onProgress?: ReportProgress,
): Promise<Reading[]> => {
  const { DATE_PARSERS: parsers } = await import('@Rules/dateParsers');
  const total = sumOf(files, ({ rows }) => rows.length);
  const readings: Reading[] = [];
  const take = (reading: Reading | undefined): void => {
    if (!reading) return;
    fitToLimits(reading);
    readings.push(reading);
  };
  for (const file of files) {
    const dayOrder = provenOrder(file.clues) ?? context.dayOrder;
    const rows = READERS[file.kind](file, { ...context, dayOrder, parsers });
    await forEachPaced(rows, take, () => onProgress?.(readings.length, total));
    await breathe();
  }
  return readings;
};
