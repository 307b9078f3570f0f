import type { Subscribe, Unsubscribe } from './subscription';

/** What only a browser has to be asked for. */
export interface Desk {
  /** Asks the browser never to clear the app's storage. True when it has agreed. */
  keepStorage(): Promise<boolean>;
  /** Until released, closing the window asks first, and no update is taken in any window. */
  holdOpen(): Unsubscribe;
  onUpdateReady: Subscribe;
  /** Reloads every window into the new version, as soon as none is held open. */
  takeUpdate(): void;
}
