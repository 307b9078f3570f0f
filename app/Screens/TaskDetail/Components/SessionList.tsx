import { type FC, useState } from 'react';
import { View } from 'react-native';

import AppText from '@Components/basics/AppText';
import Button from '@Components/basics/Button';
import Icon from '@Components/basics/Icon';
import { LAYOUT } from '@Components/basics/layoutStyles';
import Section from '@Components/basics/Section';
import Touchable from '@Components/basics/Touchable';
import MenuItem from '@Components/overlays/MenuItem';
import { SessionDialog } from '@Components/timer/deferredDialogs';
import { TIMER } from '@Constants/strings/timer';
import { RADIUS } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { themedStyles } from '@Hooks/themedStyles';
import { useTimeName } from '@Hooks/useTimeName';
import { useToday } from '@Hooks/useToday';
import { useView } from '@Hooks/useView';
import type { Task, TimerSession } from '@Types/entities';
import { familiarDayName } from '@Utils/dayNames';
import { durationName } from '@Utils/durationNames';
import { dayPart, timePart, wallTimeAt } from '@Utils/wallClock';

const LISTED_AT_ONCE = 20;

interface SessionListProps {
  task: Task;
}

const SessionList: FC<SessionListProps> = ({ task }) => {
  const styles = useStyles();
  const { quiet } = useTheme();
  const today = useToday();
  const timeName = useTimeName();
  const [listed, setListed] = useState(LISTED_AT_ONCE);
  const [editing, setEditing] = useState<{ session?: TimerSession } | null>(null);
  const sessions = useView((views) => views.sessionsOf(task.id)) ?? [];
  const finished = sessions.filter(({ endedAt }) => endedAt !== null);
  const more = Math.min(finished.length - listed, LISTED_AT_ONCE);

  const startOf = ({ startedAt }: TimerSession): string => {
    const start = wallTimeAt(startedAt);
    return `${familiarDayName(dayPart(start), today)}, ${timeName(timePart(start))}`;
  };

  return (
    <Section title={TIMER.sessions}>
      {finished.slice(0, listed).map((session) => (
        <Touchable
          key={session.id}
          onPress={() => setEditing({ session })}
          style={[LAYOUT.row, styles.row]}
        >
          <View style={[LAYOUT.wrap, styles.ends]}>
            <AppText style={LAYOUT.shrink}>{startOf(session)}</AppText>
            <AppText>{durationName(session.seconds)}</AppText>
          </View>
          <Icon name="chevron-forward" size={17} color={quiet} />
        </Touchable>
      ))}
      {more > 0 && (
        <Button
          kind="link"
          label={TIMER.showEarlier(more)}
          onPress={() => setListed(listed + more)}
        />
      )}
      <MenuItem icon="add" title={TIMER.addSession} onPress={() => setEditing({})} />
      {editing && <SessionDialog task={task} {...editing} onClose={() => setEditing(null)} />}
    </Section>
  );
};

const useStyles = themedStyles((theme) => ({
  row: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: theme.card,
  },
  ends: { flex: 1, justifyContent: 'space-between' },
}));

export default SessionList;
