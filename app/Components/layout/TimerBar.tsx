import { useNavigation } from '@react-navigation/native';
import { type FC, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TIMER } from '@Constants/strings/timer';
import { RADIUS, SIZE } from '@Constants/theme';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useTheme } from '@Contexts/ThemeProvider';
import { useEased } from '@Hooks/useEased';
import { useElapsedSeconds } from '@Hooks/useElapsedSeconds';
import { useGoal } from '@Hooks/useGoals';
import { useView } from '@Hooks/useView';
import { isPaused } from '@Rules/timer';
import { requestStop, togglePause } from '@Services/timerControls';
import type { Task, TimerSession } from '@Types/entities';
import { stopwatchName } from '@Utils/durationNames';

import AppText from '../basics/AppText';
import Card from '../basics/Card';
import IconButton from '../basics/IconButton';
import { LAYOUT } from '../basics/layoutStyles';
import Touchable from '../basics/Touchable';

const Digits: FC<{ session: TimerSession }> = ({ session }) =>
  stopwatchName(useElapsedSeconds(session));

const Bar = memo(function Bar({ session, task }: { session: TimerSession; task: Task }) {
  const planner = usePlanner();
  const navigation = useNavigation();
  const { color } = useGoal(task.goalId);
  const { text } = useTheme().goals[color];
  const paused = isPaused(session);
  return (
    <Card tint={color} style={styles.bar}>
      <Touchable
        aria-label={(paused ? TIMER.pausedFor : TIMER.runningFor)(task.title)}
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        style={[LAYOUT.row, styles.task]}
      >
        <AppText variant="strong" quiet color={paused ? undefined : text} style={styles.digits}>
          <Digits session={session} />
        </AppText>
        <AppText variant="label" numberOfLines={1} style={LAYOUT.fill}>
          {task.title}
        </AppText>
      </Touchable>
      <IconButton
        icon={paused ? 'play' : 'pause'}
        size={19}
        color={text}
        label={paused ? TIMER.resumeTimer : TIMER.pauseTimer}
        onPress={() => togglePause(planner, session)}
      />
      <IconButton
        icon="stop"
        size={19}
        color={text}
        label={TIMER.stopTimer}
        onPress={() => requestStop(planner, session)}
      />
    </Card>
  );
});

/** Its room closes gently, or ticking a timed task would snatch the list from under the finger. */
const TimerBar: FC = () => {
  const session = useView((views) => views.runningSession());
  const task = useView((views) => session && views.task(session.taskId));
  const room = useEased(task ? SIZE.target + SIZE.gap : 0);
  return session && task ? (
    <Bar session={session} task={task} />
  ) : (
    <View style={{ height: room }} />
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, marginBottom: SIZE.gap },
  task: { flex: 1, gap: 10, minHeight: SIZE.target, paddingLeft: 12, borderRadius: RADIUS.card },
  digits: { fontVariant: ['tabular-nums'] },
});

export default TimerBar;
