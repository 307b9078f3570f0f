import type { DDay } from '@Types/entities';

import { creation, deleteRecord, revision, type Undo } from '../edits';
import type { Planner } from '../planner';

export type DDayInput = Pick<DDay, 'title' | 'targetDate' | 'pinned'>;

export const createDDay = async (planner: Planner, input: DDayInput): Promise<DDay> => {
  const dDay = { ...input, id: planner.device.newId(), createdAt: planner.nextInstant() };
  await planner.repository.commit([creation('dDay', dDay)]);
  return dDay;
};

/** Pass only what the user changed. */
export const editDDay = async (
  planner: Planner,
  { id }: DDay,
  changes: Partial<DDayInput>,
): Promise<void> => {
  await planner.repository.commit([revision('dDay', id, changes)]);
};

export const deleteDDay = (planner: Planner, { id }: DDay): Promise<Undo> =>
  deleteRecord(planner, 'dDay', id);
