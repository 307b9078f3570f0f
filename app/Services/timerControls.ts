// Starting and stopping as the user does it: a session of over 12 hours waits for an answer.
import { createStore } from 'zustand/vanilla';

import { TIMER } from '@Constants/strings/timer';
import { isLong, isPaused, secondsAt } from '@Rules/timer';
import { setTimerPaused, startTimer, stopTimer } from '@Store/actions/timer';
import type { Planner } from '@Store/planner';
import type { Task, TimerSession } from '@Types/entities';
import { durationName } from '@Utils/durationNames';

import { attempt, showToast } from './feedback';

interface LongSessionQuestion {
  sessionId: string;
  /** Its timer starts once the question is answered. */
  nextTask?: Task;
}

export const longSessionStore = createStore<{ question: LongSessionQuestion | null }>(() => ({
  question: null,
}));

export const closeLongSessionQuestion = (): void => longSessionStore.setState({ question: null });

/** True when it has asked. */
export const askIfLong = (planner: Planner, session: TimerSession, nextTask?: Task): boolean => {
  if (!isLong(secondsAt(session, planner.device.clock.now()))) return false;
  longSessionStore.setState({ question: { sessionId: session.id, nextTask } });
  return true;
};

export const requestStart = async (planner: Planner, task: Task): Promise<void> => {
  const other = planner.views.runningSession();
  if (other && (other.taskId === task.id || askIfLong(planner, other, task))) return;
  if ((await attempt(() => startTimer(planner, task))) && other) {
    const length = durationName(secondsAt(other, planner.device.clock.now()));
    showToast({ message: TIMER.otherStopped(length) });
  }
};

export const requestStop = async (planner: Planner, session: TimerSession): Promise<void> => {
  if (!askIfLong(planner, session)) await attempt(() => stopTimer(planner, session));
};

export const togglePause = (planner: Planner, session: TimerSession): Promise<boolean> =>
  attempt(() => setTimerPaused(planner, session, !isPaused(session)));
