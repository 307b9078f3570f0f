import type { AiReport } from './aiReport';
import type { Cloud } from './cloud';
import type { Desk } from './desk';
import type { FileExchange } from './fileExchange';
import type { Notifier } from './notifier';
import type { Shell } from './shell';
import type { ShelfStorage } from './storage';
import type { Subscribe } from './subscription';
import type { Instant } from './time';
import type { WidgetHost } from './widget';

export interface Clock {
  now(): Instant;
  /** Fires on each new minute, and whenever the time or the zone may have jumped. */
  onMinute: Subscribe;
}

export interface Lifecycle {
  isInFront(): boolean;
  onForeground: Subscribe;
  onBackground: Subscribe;
  onOnline: Subscribe;
}

/** Runs the work once no other window or task holds the named lock. */
export type Exclusively = <Result>(lock: string, work: () => Promise<Result>) => Promise<Result>;

/** All that the app needs from the world around it. An entry point hands it in. */
export interface Device {
  storage: ShelfStorage;
  clock: Clock;
  lifecycle: Lifecycle;
  exclusively: Exclusively;
  newId(): string;
  notifier: Notifier;
  aiReport: AiReport;
  files: FileExchange;
  clouds: Cloud[];
  widget: WidgetHost;
  shell: Shell;
  desk?: Desk;
}
