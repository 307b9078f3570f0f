import type { WeekStart } from './time';

export type ThemeChoice = 'dark' | 'light' | 'system';

/** Choices that stay on this device. */
export interface Settings {
  weekStart: WeekStart;
  theme: ThemeChoice;
  /** The hour, 0 to 5, at which the next day begins to be called today. */
  dayStartsAt: number;
}
