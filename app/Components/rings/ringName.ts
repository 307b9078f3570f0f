import { COMMON } from '@Constants/strings/common';
import type { Ring } from '@Types/entities';

/** `Study, 1 of 2 done` */
export const ringName = ({ goal, done, total }: Ring): string =>
  `${goal.name}, ${COMMON.progress(done, total)}`;
