import type { View } from 'react-native';
import { create } from 'zustand';

import type { Scroller } from '@Contexts/ScrollerContext';
import type { Planner } from '@Store/planner';

/** The rows of one goal's card, and what moving them takes. */
export interface RowList {
  planner: Planner;
  scroller: Scroller | null;
  /** By task id. */
  views: Map<string, View>;
}

interface DragState {
  liftedId: string | null;
  /** By task id, how far a row stands from its place. Rows that the drag has not met are left out. */
  shifts: Record<string, number>;
}

export const AT_REST: DragState = { liftedId: null, shifts: {} };

export const useDragState = create(() => AT_REST);
