import type { FC } from 'react';

import { COMMON } from '@Constants/strings/common';
import { useBusy } from '@Hooks/useBusy';
import { attemptWithUndo } from '@Services/feedback';
import type { Undo } from '@Store/edits';

import Button from '../basics/Button';

interface DeleteButtonProps {
  /** What the toast says beside Undo. */
  message: string;
  remove(): Promise<Undo>;
  onDeleted(): void;
}

const DeleteButton: FC<DeleteButtonProps> = ({ message, remove, onDeleted }) => {
  const [isBusy, run] = useBusy();
  const press = async (): Promise<void> => {
    if (await attemptWithUndo(message, remove)) onDeleted();
  };
  return (
    <Button grow kind="danger" label={COMMON.delete} isBusy={isBusy} onPress={() => run(press)} />
  );
};

export default DeleteButton;
