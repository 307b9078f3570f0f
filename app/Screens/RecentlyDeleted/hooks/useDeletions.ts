import { useEffect, useState } from 'react';

import { usePlanner } from '@Contexts/PlannerProvider';
import { type Deletion, recentDeletions } from '@Store/actions/deleted';

/** A sync or a long restore commits many times in a row, and each reading would hold it up. */
const QUIET_MS = 80;

/** Undefined until it is first read. */
export const useDeletions = (): [Deletion[] | 'unreadable' | undefined, retry: () => void] => {
  const planner = usePlanner();
  const [deletions, setDeletions] = useState<Deletion[] | 'unreadable'>();
  const [tries, setTries] = useState(0);

  useEffect(() => {
    const read = (): void =>
      void recentDeletions(planner).then(setDeletions, () => setDeletions('unreadable'));
    let timer: ReturnType<typeof setTimeout> | undefined;
    read();
    const stop = planner.onChange(() => {
      clearTimeout(timer);
      timer = setTimeout(read, QUIET_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [planner, tries]);

  return [deletions, () => setTries(tries + 1)];
};
