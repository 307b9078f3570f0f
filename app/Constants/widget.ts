import type { WidgetSize } from '@Types/widget';

export const WIDGET_DAYS_AHEAD = 30;

/** Enough to keep ticking with the app closed, and small enough for a widget's scant memory. */
export const WIDGET_TASKS_PER_DAY = 60;

export const WIDGET_GRIDS: Record<WidgetSize, { columns: number; rows: number }> = {
  small: { columns: 1, rows: 4 },
  medium: { columns: 2, rows: 4 },
  window: { columns: 1, rows: WIDGET_TASKS_PER_DAY },
};

export const TODAY_LINK = 'dayrondo://day';
