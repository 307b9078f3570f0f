import { useEffect, useState } from 'react';

import { usePlanner } from '@Contexts/PlannerProvider';
import { type Query, queryOf } from '@Rules/search';
import { type Findings, searchTasks } from '@Services/searchTasks';

export interface QueryFindings extends Findings {
  query: Query;
}

const NONE: QueryFindings = { query: [], tasks: [], isComplete: false };

/** Follows edits too. The last query's findings stay until the next has something to show. */
export const useFindings = (typed: string): QueryFindings => {
  const planner = usePlanner();
  const [findings, setFindings] = useState(NONE);

  useEffect(() => {
    const query = queryOf(typed);
    // After an edit, a list that shrank while it was searched again would lose its scroll position.
    const show = (next: Findings): void =>
      setFindings((shown) => {
        if (query.length === 0) return NONE;
        const isBehind = !next.isComplete && next.tasks.length < shown.tasks.length;
        return shown.query === query && isBehind ? shown : { ...next, query };
      });
    // Thrown from a state update, a failure reaches the error boundary.
    const fail = (error: unknown): void =>
      setFindings(() => {
        throw error;
      });

    let running: AbortController | undefined;
    const search = (): void => {
      running?.abort();
      running = new AbortController();
      searchTasks(planner, query, show, running.signal).catch(fail);
    };
    search();
    const stop = planner.onChange(search);
    return () => {
      stop();
      running?.abort();
    };
  }, [planner, typed]);

  return findings;
};
