import { BACKUP_ERRORS } from '@Constants/strings/backupErrors';
import type { FileFault } from '@Sync/changeFile';

/** Its message is written for the screen. */
export class BackupError extends Error {
  readonly fault: FileFault;

  constructor(fault: FileFault) {
    super(BACKUP_ERRORS[fault]);
    this.fault = fault;
  }
}
