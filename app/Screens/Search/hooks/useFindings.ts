import { useEffect, useState } from 'react';

import { SEARCH } from '@Constants/strings/search';
import { usePlanner } from '@Contexts/PlannerProvider';
import { type Query, queryOf } from '@Rules/search';
import { type Findings, searchTasks } from '@Services/searchTasks';

export interface QueryFindings extends Findings {
  query: Query;
  /** How many there are, in words. */
  caption: string;
}

const NONE: QueryFindings = { query: [], tasks: [], isComplete: false, caption: '' };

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
        if (shown.query === query && isBehind) return shown;
        const caption = (next.isComplete ? SEARCH.count : SEARCH.countSoFar)(next.tasks.length);
        // The full count mostly follows a preview at once, so its own would only flicker.
        return { ...next, query, caption: next.isPreview ? shown.caption : caption };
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
