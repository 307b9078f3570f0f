import type { IconName } from '@Components/basics/Icon';
import { counted, SCREEN_NAMES } from '@Constants/strings/common';
import { DELETED } from '@Constants/strings/deleted';
import { goalOf } from '@Rules/goals';
import type { Deletion } from '@Store/actions/deleted';
import { entityOf } from '@Sync/record';
import type { EntityName, Goal, GoalColor } from '@Types/entities';
import type { Day } from '@Types/time';
import { shortDayName } from '@Utils/dayNames';
import { durationName } from '@Utils/durationNames';
import { calendarDayAt } from '@Utils/wallClock';

interface Description {
  icon: IconName;
  name: string;
  details: string[];
  color?: GoalColor;
}

export const describeDeletion = (
  { record, alongWith }: Deletion,
  goals: readonly Goal[],
  today: Day,
): Description => {
  switch (record.entity as EntityName) {
    case 'goal': {
      const { name, color } = entityOf<'goal'>(record);
      const details = ['task', 'routine'].flatMap((kind) => {
        const count = alongWith.filter(({ entity }) => entity === kind).length;
        return count > 0 ? counted(count, kind) : [];
      });
      return { icon: 'flag-outline', name, color, details };
    }
    case 'task': {
      const { title, goalId, date } = entityOf<'task'>(record);
      const { name, color } = goalOf(goals, goalId);
      const place = date ? shortDayName(date, today) : SCREEN_NAMES.inbox;
      return { icon: 'checkbox-outline', name: title, color, details: [name, place] };
    }
    case 'routine': {
      const { title, goalId } = entityOf<'routine'>(record);
      const { name, color } = goalOf(goals, goalId);
      return { icon: 'repeat', name: title, color, details: [name] };
    }
    case 'dDay': {
      const { title, targetDate } = entityOf<'dDay'>(record);
      return { icon: 'hourglass-outline', name: title, details: [shortDayName(targetDate, today)] };
    }
    case 'timerSession': {
      const { seconds, startedAt } = entityOf<'timerSession'>(record);
      const details = [shortDayName(calendarDayAt(startedAt), today)];
      return { icon: 'timer-outline', name: DELETED.session(durationName(seconds)), details };
    }
  }
};
