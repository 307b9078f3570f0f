import { useMemo } from 'react';

import { CARRY_OVER } from '@Constants/strings/today';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useToday } from '@Hooks/useToday';
import { useView } from '@Hooks/useView';
import { planCarryOver } from '@Rules/carryOver';
import { attemptWithUndo } from '@Services/feedback';
import { carryOver } from '@Store/actions/tasks';
import type { Task } from '@Types/entities';
import type { Day } from '@Types/time';
import { spellDay } from '@Utils/days';

export interface Offer {
  title: string;
  subtitle: string;
  onPress(): Promise<unknown>;
}

interface CarryOverOffers {
  /** Unfinished tasks from before today, up to the day on show. */
  pastDue: readonly Task[];
  offers: Offer[];
}

/** Undefined until the unfinished tasks of all history have been read. */
export const useCarryOver = (day: Day): CarryOverOffers | undefined => {
  const planner = usePlanner();
  const today = useToday();
  const allPastDue = useView((views) => views.pastDue());
  const todaysRings = useView((views) => views.ringsOn(today, 'active'));
  // Planned apart, so that a tick today does not go through a long backlog.
  const earlier = useMemo(
    () => allPastDue && planCarryOver(allPastDue, day, today),
    [allPastDue, day, today],
  );
  if (!earlier || !todaysRings) return undefined;
  const todays = planCarryOver(
    todaysRings.flatMap((ring) => ring.tasks),
    day,
    today,
  );

  const offer = (title: string, to: Day, alsoTasks: Task[], saysToday = false): Offer => {
    const count = earlier.tasks.length + alsoTasks.length;
    const date = spellDay(to, 'ddd D');
    return {
      title,
      subtitle: CARRY_OVER.caption(count, saysToday ? CARRY_OVER.namedToday(date) : date),
      onPress: () =>
        attemptWithUndo(CARRY_OVER.moved(count, date), () =>
          carryOver(planner, { tasks: earlier.tasks.concat(alsoTasks), to }),
        ),
    };
  };

  const hasEarlier = earlier.tasks.length > 0;
  const hasTodays = todays.tasks.length > 0;
  const offers: Offer[] = [];
  if (hasEarlier && hasTodays) offers.push(offer(CARRY_OVER.toToday, earlier.to, []));
  if (hasEarlier || hasTodays)
    offers.push(offer(CARRY_OVER.toTomorrow, todays.to, todays.tasks, !hasTodays));
  return { pastDue: earlier.tasks, offers };
};
