import type { FC } from 'react';

import AppText from '@Components/basics/AppText';
import Card from '@Components/basics/Card';
import Fact from '@Components/basics/Fact';
import { counted } from '@Constants/strings/common';
import { BACKUP } from '@Constants/strings/transfer';
import { useToday } from '@Hooks/useToday';
import type { BackupPreview } from '@Services/backup/inspectBackup';
import type { EntityName } from '@Types/entities';
import { fullDayName } from '@Utils/dayNames';
import { calendarDayAt } from '@Utils/wallClock';

interface BackupSummaryProps {
  name: string;
  preview: BackupPreview;
}

const BackupSummary: FC<BackupSummaryProps> = ({ name, preview }) => {
  const today = useToday();
  const { counts, added, updated, editedSince, unreadable, lastChangeAt } = preview;
  const contents = Object.entries(counts)
    .filter(([kind, count]) => count > 0 || kind === 'task')
    .map(([kind, count]) => counted(count, BACKUP.kinds[kind as EntityName]));
  return (
    <Card>
      <AppText variant="heading" headingLevel={2}>
        {contents.join(', ')}
      </AppText>
      <Fact icon="document-outline" text={name} />
      {lastChangeAt !== null && (
        <Fact
          icon="time-outline"
          text={BACKUP.lastChange(fullDayName(calendarDayAt(lastChangeAt), today))}
        />
      )}
      {added + updated === 0 && <Fact icon="checkmark" text={BACKUP.nothingNew} />}
      {added > 0 && <Fact icon="add" text={BACKUP.added(added)} />}
      {updated > 0 && <Fact icon="refresh" text={BACKUP.updated(updated)} />}
      {editedSince > 0 && <Fact icon="create-outline" text={BACKUP.editedSince(editedSince)} />}
      {unreadable > 0 && <Fact icon="alert-circle-outline" text={BACKUP.skipped(unreadable)} />}
    </Card>
  );
};

export default BackupSummary;
