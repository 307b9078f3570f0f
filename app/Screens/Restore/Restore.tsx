import { type FC, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@Components/basics/AppText';
import Button from '@Components/basics/Button';
import EmptyState from '@Components/basics/EmptyState';
import Notice, { type NoticeProps } from '@Components/basics/Notice';
import ProgressBar from '@Components/basics/ProgressBar';
import CheckRow from '@Components/forms/CheckRow';
import StackScreen from '@Components/layout/StackScreen';
import { SCREEN_NAMES } from '@Constants/strings/common';
import { BACKUP, CHOOSE_FILE } from '@Constants/strings/transfer';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useGoToTodayAction } from '@Hooks/useGoToTodayAction';
import { useLongWork } from '@Hooks/useLongWork';
import { BackupError } from '@Services/backup/backupError';
import { type BackupPreview, inspectBackup } from '@Services/backup/inspectBackup';
import { restoreBackup } from '@Services/backup/restoreBackup';
import { showToast } from '@Services/feedback';
import type { ScreenProps } from '@Types/navigation';

import BackupSummary from './Components/BackupSummary';

const Restore: FC<ScreenProps<'Restore'>> = ({ navigation }) => {
  const planner = usePlanner();
  const [chosen, setChosen] = useState<{ name: string; preview: BackupPreview } | null>(null);
  const [bringBack, setBringBack] = useState(false);
  const [notice, setNotice] = useState<NoticeProps | null>(null);
  const [progress, run] = useLongWork();
  const isBusy = Boolean(progress);
  const isRestored = notice !== null && !notice.isProblem;

  const startOver = (withNotice: NoticeProps | null): void => {
    setChosen(null);
    setBringBack(false);
    setNotice(withNotice);
  };

  const choose = async (): Promise<void> => {
    try {
      const [file] = await planner.device.files.pick('application/json', 'one');
      if (!file) return;
      startOver(null);
      await run(BACKUP.reading, async (report) =>
        setChosen({ name: file.name, preview: await inspectBackup(planner, file, report) }),
      );
    } catch (error) {
      startOver({
        isProblem: true,
        message: error instanceof BackupError ? error.message : BACKUP.unreadable,
      });
    }
  };

  const restore = (preview: BackupPreview): Promise<void> =>
    run(BACKUP.restoring, async (onProgress) => {
      setNotice(null);
      const outcome = await restoreBackup(planner, preview, { bringBack, onProgress }).then(
        () => ({ message: BACKUP.restored, isProblem: false }),
        () => ({ message: BACKUP.interrupted, isProblem: true }),
      );
      if (outcome.isProblem) setNotice(outcome);
      else startOver(outcome);
      // A long restore goes on after its screen is left.
      if (!navigation.isFocused()) showToast(outcome);
    });

  const goToToday = useGoToTodayAction();

  return (
    <StackScreen
      title={SCREEN_NAMES.restore}
      footer={
        <>
          <Button
            grow
            kind={chosen || isRestored ? 'plain' : 'filled'}
            label={CHOOSE_FILE}
            disabled={isBusy}
            onPress={choose}
          />
          {chosen && (
            <Button
              grow
              label={BACKUP.restore}
              disabled={isBusy}
              onPress={() => restore(chosen.preview)}
            />
          )}
        </>
      }
    >
      {progress && <ProgressBar {...progress} />}
      {notice?.isProblem && <Notice {...notice} />}
      {chosen && <BackupSummary {...chosen} />}
      {chosen && chosen.preview.deletedSince > 0 && (
        <CheckRow
          title={BACKUP.bringBack}
          subtitle={BACKUP.bringBackLine(chosen.preview.deletedSince)}
          checked={bringBack}
          onChange={(checked) => isBusy || setBringBack(checked)}
        />
      )}
      {chosen ? (
        <AppText variant="label" quiet>
          {BACKUP.intro}
        </AppText>
      ) : isRestored ? (
        <View role="status" style={styles.place}>
          <EmptyState
            icon="checkmark"
            title={notice.message}
            line={BACKUP.restoredLine}
            action={goToToday}
          />
        </View>
      ) : (
        <EmptyState icon="push-outline" title={BACKUP.invitation} line={BACKUP.intro} />
      )}
    </StackScreen>
  );
};

const styles = StyleSheet.create({ place: { flexGrow: 1 } });

export default Restore;
