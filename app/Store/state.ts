import type { CloudStatus, SyncControls } from '@Types/cloud';
import type { DDay, Goal, Routine } from '@Types/entities';
import type { Settings } from '@Types/settings';
import type { Day } from '@Types/time';

export interface PlannerState {
  /** `newer`: a later version of the app wrote the store. `unreadable`: reading it failed. */
  phase: 'opening' | 'ready' | 'newer' | 'unreadable';
  today: Day;
  settings: Settings;
  /** In the user's order, archived ones included. */
  goals: readonly Goal[];
  routines: readonly Routine[];
  dDays: readonly DDay[];
  /** Rises whenever a view may have a new answer. */
  revision: number;
  /** How many unreadable records have been set aside. */
  setAside: number;
  /** False once a browser has declined to keep the storage for good. */
  isStorageKept: boolean;
  /** Empty and null until the sync service has started. */
  clouds: readonly CloudStatus[];
  syncControls: SyncControls | null;
}
