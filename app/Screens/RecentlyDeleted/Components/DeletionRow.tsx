import { memo, useState } from 'react';
import { View } from 'react-native';

import AppText from '@Components/basics/AppText';
import Button from '@Components/basics/Button';
import Card from '@Components/basics/Card';
import Icon from '@Components/basics/Icon';
import { DAY_MS } from '@Constants/durations';
import { DELETED, KIND_NAMES } from '@Constants/strings/deleted';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useTheme } from '@Contexts/ThemeProvider';
import { useBusy } from '@Hooks/useBusy';
import { usePlannerState } from '@Hooks/usePlannerState';
import { useToday } from '@Hooks/useToday';
import { useView } from '@Hooks/useView';
import { attempt, showToast } from '@Services/feedback';
import { type Deletion, restoreRecords } from '@Store/actions/deleted';
import type { EntityName } from '@Types/entities';

import { describeDeletion } from '../describeDeletion';
import { styles } from '../styles';

const DeletionRow = memo(function DeletionRow({ deletion }: { deletion: Deletion }) {
  const planner = usePlanner();
  const theme = useTheme();
  const goals = usePlannerState((state) => state.goals);
  const [isBusy, run] = useBusy();
  // The row goes at once: with thousands of deletions, reading the list again takes a moment.
  const [restored, setRestored] = useState<Deletion>();
  const { record, alongWith, keptUntil } = deletion;
  const { icon, name, color, details } = describeDeletion(deletion, goals, useToday());
  const { taskId } = record.data;
  const timedTask = useView((views) => typeof taskId === 'string' && views.task(taskId)?.title);
  const daysLeft = Math.max(1, Math.ceil((keptUntil - planner.device.clock.now()) / DAY_MS));

  const restore = async (): Promise<void> => {
    if (await attempt(() => restoreRecords(planner, [record, ...alongWith]))) {
      setRestored(deletion);
      showToast({ message: DELETED.restored(name) });
    }
  };
  if (restored === deletion) return null;

  return (
    <Card style={styles.row}>
      <Icon name={icon} size={22} color={(color ? theme.goals[color] : theme.accent).text} />
      <View style={styles.words}>
        <AppText>{name}</AppText>
        <AppText variant="caption" quiet>
          {[KIND_NAMES[record.entity as EntityName], timedTask, ...details]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
        <AppText variant="caption" quiet>
          {DELETED.daysLeft(daysLeft)}
        </AppText>
      </View>
      <Button
        kind="link"
        label={DELETED.restore}
        aria-label={DELETED.restoreNamed(name)}
        isBusy={isBusy}
        onPress={() => run(restore)}
      />
    </Card>
  );
});

export default DeletionRow;
