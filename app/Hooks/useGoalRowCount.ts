import { useGradualCount } from './useGradualCount';

const FIRST_ROWS = 10;

/**
 * How many of a month's goal rows to draw. A list that fits is not rendered a second time. Another
 * month does not start over, which would shorten the page and lose the scroll position.
 */
export const useGoalRowCount = (total: number): number =>
  useGradualCount('goals', FIRST_ROWS, total > FIRST_ROWS ? total : undefined);
