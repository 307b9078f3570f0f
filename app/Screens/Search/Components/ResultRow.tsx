import { memo } from 'react';

import AppText from '@Components/basics/AppText';
import Card from '@Components/basics/Card';
import TaskRow from '@Components/tasks/TaskRow';
import { SCREEN_NAMES } from '@Constants/strings/common';
import { useTheme } from '@Contexts/ThemeProvider';
import { useGoal } from '@Hooks/useGoals';
import { useToday } from '@Hooks/useToday';
import { excerptOf, type Query } from '@Rules/search';
import type { Task } from '@Types/entities';
import { familiarDayName } from '@Utils/dayNames';

import { useSearchStyles } from '../styles';
import Marked from './Marked';

interface ResultRowProps {
  task: Task;
  query: Query;
}

const ResultRow = memo(function ResultRow({ task, query }: ResultRowProps) {
  const styles = useSearchStyles();
  const today = useToday();
  const goal = useGoal(task.goalId);
  const tone = useTheme().goals[goal.color];
  const excerpt = excerptOf(task.memo, query);
  return (
    <Card tint={goal.color} style={styles.result}>
      <TaskRow
        task={task}
        markedTitle={<Marked text={task.title} query={query} />}
        caption={
          <>
            <AppText variant="caption" quiet style={styles.caption}>
              <AppText variant="caption" color={tone.text}>
                {goal.name}
              </AppText>
              {` · ${task.date ? familiarDayName(task.date, today) : SCREEN_NAMES.inbox}`}
            </AppText>
            {excerpt !== null && (
              <AppText variant="caption" quiet numberOfLines={2} style={styles.caption}>
                <Marked text={excerpt} query={query} />
              </AppText>
            )}
          </>
        }
      />
    </Card>
  );
});

export default ResultRow;
