import { type FC, useState } from 'react';

import Button from '@Components/basics/Button';
import Notice, { type NoticeProps } from '@Components/basics/Notice';
import ProgressBar from '@Components/basics/ProgressBar';
import CheckRow from '@Components/forms/CheckRow';
import StackScreen from '@Components/layout/StackScreen';
import { SCREEN_NAMES } from '@Constants/strings/common';
import { EXPORT } from '@Constants/strings/transfer';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useLongWork } from '@Hooks/useLongWork';
import { useToday } from '@Hooks/useToday';
import { presetRange } from '@Rules/spreadsheet/exportRange';
import { type ExportChoice, exportTasks } from '@Services/exportTasks';

import RangeFields from './Components/RangeFields';

const Export: FC = () => {
  const planner = usePlanner();
  const today = useToday();
  const [choice, setChoice] = useState<ExportChoice>({
    range: presetRange('thisMonth', today),
    withInbox: false,
  });
  const [notice, setNotice] = useState<NoticeProps | null>(null);
  const [progress, run] = useLongWork();
  const { first, last } = choice.range;
  const isBackwards = Boolean(first && last && last < first);

  const change = (part: Partial<ExportChoice>): void => {
    setChoice({ ...choice, ...part });
    setNotice(null);
  };

  const start = (): Promise<void> =>
    run(EXPORT.working, async (report) => {
      setNotice(null);
      try {
        const result = await exportTasks(planner, choice, report);
        setNotice({
          message:
            result.outcome === 'exported'
              ? EXPORT.exported(result.rows, result.fileName)
              : EXPORT.nothing,
        });
      } catch {
        setNotice({ message: EXPORT.failed, isProblem: true });
      }
    });

  return (
    <StackScreen
      title={SCREEN_NAMES.export}
      footer={
        <Button
          grow
          label={EXPORT.export}
          disabled={isBackwards}
          isBusy={Boolean(progress)}
          onPress={start}
        />
      }
    >
      <RangeFields
        range={choice.range}
        error={isBackwards ? EXPORT.endsTooSoon : undefined}
        onChange={(range) => change({ range })}
      />
      <CheckRow
        title={EXPORT.withInbox}
        subtitle={EXPORT.withInboxLine}
        checked={choice.withInbox}
        onChange={(withInbox) => change({ withInbox })}
      />
      {progress && <ProgressBar {...progress} />}
      {notice && <Notice {...notice} />}
    </StackScreen>
  );
};

export default Export;
