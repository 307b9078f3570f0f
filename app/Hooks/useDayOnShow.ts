import { useCallback, useEffect, useRef } from 'react';

import type { Day } from '@Types/time';

import { useToday } from './useToday';

interface DayScreen {
  route: { params?: { day?: Day } };
  navigation: { setParams(params: { day?: Day }): void };
}

/** A tab's day. Today is kept as "no day", so that the tab follows the clock past midnight. */
export const useDayOnShow = ({ route, navigation }: DayScreen): [Day, (day: Day) => void] => {
  const today = useToday();
  const chosen = route.params?.day;
  const show = useCallback(
    (day: Day) => navigation.setParams({ day: day === today ? undefined : day }),
    [navigation, today],
  );

  // A coming day that was left on show, as after planning tomorrow, gives way once it has come.
  const lastToday = useRef(today);
  useEffect(() => {
    const before = lastToday.current;
    lastToday.current = today;
    if (chosen && before < today && before <= chosen && chosen <= today) show(today);
  }, [chosen, today, show]);

  return [chosen ?? today, show];
};
