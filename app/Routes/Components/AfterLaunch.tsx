import { type FC, useEffect } from 'react';

import { ToastBanner } from '@Components/overlays/ToastHost';
import { TaskMenu } from '@Components/tasks/TaskMenuHost';
import { usePlanner } from '@Contexts/PlannerProvider';
import type { Planner } from '@Store/planner';
import { addMonths, monthOf } from '@Utils/days';
import { keepTrying } from '@Utils/keepTrying';
import { breathe } from '@Utils/pacing';

import { navigationRef, startNewTask } from '../moves';
import { SCREENS } from '../screens';
import { TAB_SCREENS } from '../Tabs';
import DeskSupport from './DeskSupport';
import LongSessionWatch from './LongSessionWatch';

/** Long enough for Today to be painted, short enough that nobody has tapped yet. */
const SETTLING_MS = 100;

const LIKELY_NEXT = [
  TAB_SCREENS.Calendar,
  SCREENS.TaskEditor.component,
  TAB_SCREENS.Stats,
  TAB_SCREENS.Inbox,
  SCREENS.TaskDetail.component,
  ToastBanner,
  TaskMenu,
];

const preloadLikelyNext = async ({ views, store }: Planner): Promise<void> => {
  // A chunk that fails here is fetched again, with a message, when it is really wanted.
  for (const part of LIKELY_NEXT) await Promise.allSettled([part.preload(), breathe()]);
  // Asking is what reads these, for the Inbox and Stats.
  views.inbox();
  for (const step of [0, -1]) {
    const month = addMonths(monthOf(store.getState().today), step);
    views.tasksIn(month);
    views.sessionsIn(month);
  }
};

const openTask = (taskId: string): void => navigationRef.navigate('TaskDetail', { taskId });

/** All that can wait until the first screen is on show. */
const AfterLaunch: FC = () => {
  const planner = usePlanner();
  useEffect(() => planner.device.notifier.onTap(openTask), [planner]);
  useEffect(() => planner.device.shell.hideSplash(), [planner]);
  useEffect(() => planner.device.shell.onNewTaskShortcut?.(startNewTask), [planner]);

  useEffect(() => {
    let services: Promise<() => void> | undefined;
    let stopTrying: (() => void) | undefined;
    const timer = setTimeout(() => {
      stopTrying = keepTrying(
        () => import('@Services/startServices'),
        ({ startServices }) => (services = startServices(planner)),
      );
      void preloadLikelyNext(planner);
    }, SETTLING_MS);
    return () => {
      clearTimeout(timer);
      stopTrying?.();
      void services?.then((stop) => stop());
    };
  }, [planner]);

  return (
    <>
      <LongSessionWatch />
      <DeskSupport />
    </>
  );
};

export default AfterLaunch;
