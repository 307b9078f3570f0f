import type { FC } from 'react';

import Button from '@Components/basics/Button';
import Notice from '@Components/basics/Notice';
import { DESK } from '@Constants/strings/desk';
import { usePlannerState } from '@Hooks/usePlannerState';

import { useSaveBackup } from '../hooks/useSaveBackup';

/** Speaks up when the only copy of the records is one that the browser may clear. */
const StorageNotice: FC = () => {
  const isOnlyCopy = usePlannerState(
    ({ goals, clouds, syncControls }) =>
      goals.length > 0 && syncControls !== null && !clouds.some(({ connected }) => connected),
  );
  const isKept = usePlannerState((state) => state.isStorageKept);
  const [progress, save] = useSaveBackup();

  if (isKept || !isOnlyCopy) return null;
  return (
    <Notice message={DESK.storageNotKept}>
      <Button kind="link" label={DESK.backUpNow} isBusy={Boolean(progress)} onPress={save} />
    </Notice>
  );
};

export default StorageNotice;
