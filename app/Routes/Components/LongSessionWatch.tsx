import { type FC, useEffect } from 'react';
import { useStore } from 'zustand';

import { LongSessionDialog } from '@Components/timer/deferredDialogs';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useView } from '@Hooks/useView';
import { askIfLong, longSessionStore } from '@Services/timerControls';

/** Shows the 12-hour question. A tick, from anywhere, only pauses a long session, so it is raised here. */
const LongSessionWatch: FC = () => {
  const planner = usePlanner();
  const { question } = useStore(longSessionStore);
  const session = useView((views) => views.runningSession());
  const onDoneTask = useView((views) =>
    session && views.task(session.taskId)?.done ? session : null,
  );

  useEffect(() => {
    if (!onDoneTask || askIfLong(planner, onDoneTask)) return undefined;
    const stop = planner.device.clock.onMinute(() => askIfLong(planner, onDoneTask) && stop());
    return stop;
  }, [planner, onDoneTask]);

  // If another window or device has stopped the session meanwhile, there is nothing left to ask.
  if (!session || question?.sessionId !== session.id) return null;
  return <LongSessionDialog session={session} nextTask={question.nextTask} />;
};

export default LongSessionWatch;
