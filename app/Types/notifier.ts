import type { Subscribe } from './subscription';
import type { Instant } from './time';

export type Permission = 'granted' | 'denied' | 'undecided' | 'unsupported';

/** `needsAppOpen`: a browser. `mayBeLate`: Android, until it allows exact alarms. */
export type Limitation = 'needsAppOpen' | 'mayBeLate' | null;

export interface ReminderWords {
  title: string;
  body: string;
}

export interface Reminder extends ReminderWords {
  taskId: string;
  at: Instant;
}

/** Local notifications. A notification's id is its task's id, by which the iOS widget cancels it. */
export interface Notifier {
  /** Replaces any that the task has pending, and gives the notification's id. */
  schedule(taskId: string, at: Instant, words: ReminderWords): Promise<string>;
  cancel(id: string): Promise<void>;
  /** What has yet to ring, including any that is running late. */
  pending(): Promise<Reminder[]>;
  permission(): Promise<Permission>;
  /** Prompts only if the system has no answer yet. */
  requestPermission(): Promise<Permission>;
  limitation(): Promise<Limitation>;
  /** A change made in a phone's settings is not reported: look again on returning to the app. */
  onPermissionChange: Subscribe;
  /** Gives the task of a tapped notification, also when the tap started the app. */
  onTap: Subscribe<string>;
  /** Absent where an app may not open the system's settings. */
  openSettings?(page: 'notifications' | 'alarms'): Promise<void>;
}
