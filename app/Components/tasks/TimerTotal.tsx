import type { FC } from 'react';

import { TIMER } from '@Constants/strings/timer';
import { useView } from '@Hooks/useView';
import { totalSeconds } from '@Rules/timer';
import { durationName } from '@Utils/durationNames';

import Fact from '../basics/Fact';

interface TimerTotalProps {
  taskId: string;
}

const TimerTotal: FC<TimerTotalProps> = ({ taskId }) => {
  const seconds = useView((views) => totalSeconds(views.sessionsOf(taskId) ?? []));
  if (seconds === 0) return null;
  const length = durationName(seconds);
  return <Fact icon="stopwatch-outline" text={length} label={TIMER.timed(length)} />;
};

export default TimerTotal;
