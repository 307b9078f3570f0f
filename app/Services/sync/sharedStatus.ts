// A cloud's connection and status are a note in the store, so that they outlast a restart and
// every window shows the same.
import * as v from 'valibot';

import { KEY } from '@Store/persistence/rows';
import type { Planner } from '@Store/planner';
import type { Cloud, CloudStatus, SyncHindrance } from '@Types/cloud';
import type { Subscribe } from '@Types/subscription';
import { sameJson } from '@Utils/json';

const STATE_OF: Record<SyncHindrance, CloudStatus['state']> = {
  signedOut: 'noAccount',
  needsClick: 'noAccount',
  unreachable: 'error',
  refused: 'error',
  full: 'error',
  strangerFolder: 'error',
  deviceStorage: 'error',
};

const NOTE = v.object({
  /** Null until the user has chosen. */
  connected: v.fallback(v.nullable(v.boolean()), null),
  running: v.fallback(v.boolean(), false),
  /** How many passes have begun. */
  passes: v.fallback(v.number(), 0),
  progress: v.fallback(v.nullable(v.object({ done: v.number(), total: v.number() })), null),
  hindrance: v.fallback(v.nullable(v.picklist(Object.keys(STATE_OF) as SyncHindrance[])), null),
  lastSyncAt: v.fallback(v.nullable(v.number()), null),
  waiting: v.fallback(v.number(), 0),
  awaitedFiles: v.fallback(v.number(), 0),
  skippedRecords: v.fallback(v.number(), 0),
  needsUpdate: v.fallback(v.boolean(), false),
});

export type StatusNote = v.InferOutput<typeof NOTE>;

const readNote = (stored: unknown): StatusNote =>
  v.parse(NOTE, typeof stored === 'object' ? { ...stored } : {});

export interface SharedStatus {
  note(): StatusNote;
  /** The same object until something that shows has changed. */
  shown(): CloudStatus;
  reload(): Promise<void>;
  /** Rejects when the store can't be written. */
  share(changes: Partial<StatusNote>): Promise<void>;
  /** For this window alone. */
  show(changes: Partial<StatusNote>): void;
  onOtherWindow: Subscribe;
}

export const createSharedStatus = (
  { repository, device }: Planner,
  cloud: Cloud,
  onChange: () => void,
): SharedStatus => {
  const name = `cloud/${cloud.id}`;

  const statusOf = (from: StatusNote): CloudStatus => {
    const connected = from.connected ?? cloud.onByDefault;
    const { running, passes, ...facts } = connected ? from : readNote(undefined);
    const resting = facts.hindrance ? STATE_OF[facts.hindrance] : 'idle';
    const state = running ? 'syncing' : resting;
    return { ...facts, cloud, connected, state: connected ? state : 'noAccount' };
  };

  let note = readNote(undefined);
  let shown = statusOf(note);
  const show: SharedStatus['show'] = (changes) => {
    note = { ...note, ...changes };
    const next = statusOf(note);
    if (sameJson(next, shown)) return;
    shown = next;
    onChange();
  };

  return {
    note: () => note,
    shown: () => shown,
    reload: async () => show(readNote(await repository.readNote(name))),
    share: async (changes) => {
      let next = note;
      await repository.updateNote(name, (stored) => (next = { ...readNote(stored), ...changes }));
      show(next);
    },
    show,
    onOtherWindow: (listener) =>
      device.storage.onOutsideWrite((keys) => {
        if (keys.includes(KEY.note(name))) listener();
      }),
  };
};
