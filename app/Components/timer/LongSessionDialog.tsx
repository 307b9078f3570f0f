import { type FC, useState } from 'react';
import { useForm } from 'react-hook-form';

import { COMMON } from '@Constants/strings/common';
import { LONG_SESSION } from '@Constants/strings/sessions';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useBusy } from '@Hooks/useBusy';
import { useView } from '@Hooks/useView';
import { secondsAt } from '@Rules/timer';
import { attempt } from '@Services/feedback';
import { closeLongSessionQuestion, requestStart } from '@Services/timerControls';
import { discardTimer, stopTimer } from '@Store/actions/timer';
import type { Task, TimerSession } from '@Types/entities';
import { durationName } from '@Utils/durationNames';

import AppText from '../basics/AppText';
import Button from '../basics/Button';
import Notice from '../basics/Notice';
import Dialog from '../overlays/Dialog';
import LengthFields from './LengthFields';
import LongSessionChoices from './LongSessionChoices';
import { inputOf, valuesOf } from './sessionValues';

const SUGGESTED_SECONDS = 60 * 60;

interface LongSessionDialogProps {
  session: TimerSession;
  nextTask?: Task;
}

/** Closing it without an answer leaves the timer as it is. */
const LongSessionDialog: FC<LongSessionDialogProps> = ({ session, nextTask }) => {
  const planner = usePlanner();
  const task = useView((views) => views.task(session.taskId));
  // The time taken to answer is not counted.
  const [counted] = useState(() => secondsAt(session, planner.device.clock.now()));
  const length = durationName(counted);
  const [isShortening, setIsShortening] = useState(false);
  const [isSaving, run] = useBusy();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: valuesOf({ ...session, seconds: SUGGESTED_SECONDS }),
  });
  const problem = formState.errors.root?.message;

  const answer = (write: () => Promise<void>): Promise<void> =>
    run(async () => {
      const isSaved = await attempt(write);
      closeLongSessionQuestion();
      if (isSaved && nextTask) await requestStart(planner, nextTask);
    });

  const shorten = handleSubmit(async (values) => {
    const { seconds } = inputOf(values, session);
    if (seconds <= counted) await answer(() => stopTimer(planner, session, seconds));
    else setError('root', { message: LONG_SESSION.notShorter(length) });
  });
  if (task === undefined) return null;

  return (
    <Dialog title={LONG_SESSION.title} onClose={closeLongSessionQuestion}>
      {isShortening ? (
        <>
          <AppText quiet>{LONG_SESSION.howLong}</AppText>
          <LengthFields autoFocus control={control} onSubmit={shorten} />
          {problem !== undefined && <Notice isProblem message={problem} />}
          <Button label={COMMON.save} isBusy={isSaving} onPress={shorten} />
        </>
      ) : (
        <LongSessionChoices
          question={
            task ? LONG_SESSION.ran(length, task.title) : LONG_SESSION.ranForDeleted(length)
          }
          onKeep={() => answer(() => stopTimer(planner, session, counted))}
          onShorten={() => setIsShortening(true)}
          onDiscard={() => answer(() => discardTimer(planner, session))}
        />
      )}
    </Dialog>
  );
};

export default LongSessionDialog;
