import type { Subscribe } from './subscription';

/** Small things that the system around the app does for it. */
export interface Shell {
  uses24HourClock(): boolean;
  hideSplash(): void;
  /** Colours what shows behind and around the app. */
  paintBackground(color: string, isDark: boolean): void;
  /** A haptic tap, where the device can give one. */
  celebrate(): void;
  copyText(text: string): Promise<void>;
  /** The launcher's "New task" shortcut, also when it started the app. */
  onNewTaskShortcut?: Subscribe;
}
