import { type ComponentProps, type FC, useMemo, useState } from 'react';

import AppText from '@Components/basics/AppText';
import Button from '@Components/basics/Button';
import IconButton from '@Components/basics/IconButton';
import TaskRow from '@Components/tasks/TaskRow';
import { CARRY_OVER } from '@Constants/strings/today';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useTheme } from '@Contexts/ThemeProvider';
import { useToday } from '@Hooks/useToday';
import { attemptWithUndo } from '@Services/feedback';
import { leaveAsMissed } from '@Store/actions/tasks';
import type { Task } from '@Types/entities';
import { familiarDayName } from '@Utils/dayNames';
import { compare } from '@Utils/lists';

import type { Offer } from '../hooks/useCarryOver';
import OfferButtons from './OfferButtons';

const PAGE = 20;

interface PastDueListProps extends Omit<ComponentProps<typeof OfferButtons>, 'offers'> {
  tasks: readonly Task[];
}

const PastDueList: FC<PastDueListProps> = ({ tasks, ...buttons }) => {
  const planner = usePlanner();
  const today = useToday();
  const { quiet } = useTheme();
  const [shown, setShown] = useState(PAGE);
  const latestFirst = useMemo(
    () => [...tasks].sort((a, b) => compare(b.date ?? '', a.date ?? '') || a.order - b.order),
    [tasks],
  );

  const leave = (some: readonly Task[]): Promise<boolean> =>
    attemptWithUndo(CARRY_OVER.left(some.length), () => leaveAsMissed(planner, some));
  const offer = (title: string, some: readonly Task[]): Offer => ({
    title,
    subtitle: CARRY_OVER.leaveCaption(some.length),
    onPress: () => leave(some),
  });
  const fromRoutines = tasks.filter((task) => task.routineId);
  const offers = [offer(CARRY_OVER.leaveAll, tasks)];
  if (fromRoutines.length > 0 && fromRoutines.length < tasks.length) {
    offers.unshift(offer(CARRY_OVER.leaveRoutines, fromRoutines));
  }

  return (
    <>
      <OfferButtons offers={offers} {...buttons} />
      {latestFirst.slice(0, shown).map((task) => (
        <TaskRow
          key={task.id}
          task={task}
          caption={
            <AppText variant="caption" quiet>
              {task.date && familiarDayName(task.date, today)}
            </AppText>
          }
          action={
            <IconButton
              icon="bed-outline"
              size={20}
              color={quiet}
              label={CARRY_OVER.leaveNamed(task.title)}
              onPress={() => leave([task])}
            />
          }
        />
      ))}
      {tasks.length > shown && (
        <Button
          kind="link"
          label={CARRY_OVER.showMore(tasks.length - shown)}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </>
  );
};

export default PastDueList;
