// targets/widget/Snapshot.swift declares the first five of these again; a test keeps them alike.
import type { GoalColor } from './entities';
import type { Day, Instant } from './time';

export interface WidgetTask {
  id: string;
  title: string;
  color: GoalColor;
  /** The task as it was shown, as JSON. A widget never reads it, only hands it back. */
  copy: string;
}

export interface WidgetDDay {
  label: string;
  title: string;
}

export interface WidgetDay {
  day: Day;
  name: string;
  dDay: WidgetDDay | null;
  done: number;
  total: number;
  /** The first of the remaining tasks, in Today's order. */
  tasks: WidgetTask[];
}

export interface WidgetSnapshot {
  dayStartsAt: number;
  /** Today first. */
  days: WidgetDay[];
}

export interface CheckOff {
  id: string;
  taskId: string;
  copy: string;
  tappedAt: Instant;
}

export type WidgetSize = 'small' | 'medium' | 'window';

export interface CheckOffQueue {
  waiting(): CheckOff[];
  acknowledge(applied: readonly CheckOff[]): void;
}

export interface WidgetHost {
  /** How many days after today the widget must be able to show without the app's help. */
  daysAhead: number;
  publish(snapshot: WidgetSnapshot): Promise<void>;
  /** Only where the widget can't reach the store itself. */
  queue?: CheckOffQueue;
  /** Only on a desk, where the widget is a window. Each is false when no other window came up. */
  windows?: { showWidget(): boolean; showApp(): boolean };
}
