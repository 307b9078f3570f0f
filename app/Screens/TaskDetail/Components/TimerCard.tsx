import type { FC } from 'react';
import { View } from 'react-native';

import Button from '@Components/basics/Button';
import Card from '@Components/basics/Card';
import { LAYOUT } from '@Components/basics/layoutStyles';
import { TIMER } from '@Constants/strings/timer';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useTheme } from '@Contexts/ThemeProvider';
import { useBusy } from '@Hooks/useBusy';
import { useTextWidth } from '@Hooks/useTextWidth';
import { useView } from '@Hooks/useView';
import { isPaused, totalSeconds } from '@Rules/timer';
import { requestStart, requestStop, togglePause } from '@Services/timerControls';
import type { Goal, Task } from '@Types/entities';

import TimerFace from './TimerFace';

interface TimerCardProps {
  task: Task;
  goal: Goal;
}

const TimerCard: FC<TimerCardProps> = ({ task, goal }) => {
  const planner = usePlanner();
  const { background } = useTheme();
  const flexBasis = useTextWidth(120);
  const [, run] = useBusy();
  const running = useView((views) => views.runningSession());
  const savedSeconds = useView((views) => totalSeconds(views.sessionsOf(task.id) ?? []));
  const session = running?.taskId === task.id ? running : null;

  // One button starts and stops, so that it keeps the keyboard's focus.
  const startOrStop = (): Promise<void> =>
    session ? requestStop(planner, session) : requestStart(planner, task);

  return (
    <Card tint={goal.color}>
      <TimerFace session={session} savedSeconds={savedSeconds} />
      <View style={LAYOUT.wrap}>
        {session && (
          <Button
            grow
            kind="plain"
            icon={isPaused(session) ? 'play' : 'pause'}
            label={isPaused(session) ? TIMER.resume : TIMER.pause}
            onPress={() => togglePause(planner, session)}
            style={{ flexBasis, backgroundColor: background }}
          />
        )}
        <Button
          grow
          icon={session ? 'stop' : 'play'}
          label={session ? TIMER.stop : TIMER.start}
          onPress={() => run(startOrStop)}
          style={{ flexBasis }}
        />
      </View>
    </Card>
  );
};

export default TimerCard;
