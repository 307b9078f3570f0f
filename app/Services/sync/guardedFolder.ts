import { MINUTE_MS } from '@Constants/durations';
import type { CloudFolder } from '@Types/cloud';
import { CloudError } from '@Utils/cloudError';

export const CALL_TIMEOUT_MS = MINUTE_MS;
const TRANSFER_TIMEOUT_MS = 2 * MINUTE_MS;

/** Ends a pass whose folder the user has disconnected, or may have swapped for another. */
export class PassCalledOff extends Error {}

/** The folder for one pass: a call that hangs times out, and none is made once it is called off. */
export const guardedFolder = (folder: CloudFolder, calledOff: AbortSignal): CloudFolder => {
  const guarded = <Result>(limit: number, call: () => Promise<Result>): Promise<Result> =>
    new Promise((resolve, reject) => {
      if (calledOff.aborted) throw new PassCalledOff();
      const release = (): void => {
        clearTimeout(timer);
        calledOff.removeEventListener('abort', callOff);
      };
      const fail = (error: Error): void => {
        release();
        reject(error);
      };
      const callOff = (): void => fail(new PassCalledOff());
      const timer = setTimeout(() => fail(new CloudError('unreachable')), limit);
      calledOff.addEventListener('abort', callOff);
      call().then(
        (result) => {
          release();
          resolve(result);
        },
        (error: unknown) =>
          fail(error instanceof CloudError ? error : new CloudError('unreachable', error)),
      );
    });

  return {
    list: () => guarded(CALL_TIMEOUT_MS, () => folder.list()),
    read: (name) => guarded(TRANSFER_TIMEOUT_MS, () => folder.read(name)),
    write: (name, bytes) => guarded(TRANSFER_TIMEOUT_MS, () => folder.write(name, bytes)),
    remove: (name) => guarded(CALL_TIMEOUT_MS, () => folder.remove(name)),
  };
};
