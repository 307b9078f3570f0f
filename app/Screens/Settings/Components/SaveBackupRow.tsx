import type { FC } from 'react';

import ListRow from '@Components/basics/ListRow';
import { BACKUP } from '@Constants/strings/transfer';

import { useSaveBackup } from '../hooks/useSaveBackup';

const SaveBackupRow: FC = () => {
  const [progress, save] = useSaveBackup();
  return (
    <ListRow
      icon="download-outline"
      title={BACKUP.save}
      subtitle={progress ? `${progress.label}: ${progress.done}%` : BACKUP.saveLine}
      aria-busy={Boolean(progress)}
      trailing={null}
      onPress={save}
    />
  );
};

export default SaveBackupRow;
