import { IMPORT_REFUSALS } from '@Constants/strings/importedRows';

export type RefusalReason = keyof typeof IMPORT_REFUSALS;

/** A file that can't be imported at all. The message is written for the user. */
export class ImportRefusal extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, fileName: string, rowOrColumn?: number | string) {
    super(IMPORT_REFUSALS[reason](fileName, rowOrColumn));
    this.reason = reason;
  }
}
