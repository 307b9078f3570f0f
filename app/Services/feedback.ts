// How the app answers an action: a toast, a way to undo it, or word that it was not saved.
import { createStore } from 'zustand/vanilla';

import { COMMON } from '@Constants/strings/common';
import { TROUBLE } from '@Constants/strings/trouble';
import type { Undo } from '@Store/edits';
import { NewerStoreError } from '@Store/persistence/rows';

const UNDO_STEPS_KEPT = 20;

export interface Toast {
  id: number;
  message: string;
  isProblem?: boolean;
  /** Stays until it is dismissed or another takes its place. */
  stays?: boolean;
  action?: { label: string; run(): unknown };
}

interface UndoStep {
  message: string;
  undo: Undo;
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

let toastsShown = 0;
let undoSteps: UndoStep[] = [];

export const showToast = (toast: Omit<Toast, 'id'>): void =>
  toastStore.setState({ toast: { ...toast, id: ++toastsShown } });

export const hideToast = (): void => toastStore.setState({ toast: null });

/** Runs a write, and tells the user if it fails. True when it was saved. */
export const attempt = async (write: () => Promise<unknown>): Promise<boolean> => {
  try {
    await write();
    return true;
  } catch (error) {
    const message = error instanceof NewerStoreError ? TROUBLE.newer.title : COMMON.notSaved;
    showToast({ message, isProblem: true });
    return false;
  }
};

// The keyboard reaches steps taken long ago and out of sight, so the answer names the step.
const takeBack = async (step: UndoStep): Promise<void> => {
  if (!undoSteps.includes(step)) return;
  undoSteps = undoSteps.filter((other) => other !== step);
  hideToast();
  const isSaved = await attempt(async () => {
    const answer = (await step.undo()) === false ? COMMON.notUndone : COMMON.undone;
    showToast({ message: answer(step.message) });
  });
  if (!isSaved) undoSteps.push(step);
};

export const undoLast = async (): Promise<void> => {
  const last = undoSteps[undoSteps.length - 1];
  if (last) await takeBack(last);
};

const keep = (step: UndoStep): void => {
  undoSteps = [...undoSteps, step].slice(-UNDO_STEPS_KEPT);
};

const offerUndo = (message: string, undo: Undo): void => {
  const step = { message, undo };
  keep(step);
  showToast({ message, action: { label: COMMON.undo, run: () => takeBack(step) } });
};

export const attemptWithUndo = (message: string, write: () => Promise<Undo>): Promise<boolean> =>
  attempt(async () => offerUndo(message, await write()));

/** For a step too small for a toast, which the keyboard can still undo. */
export const attemptWithQuietUndo = (
  message: string,
  write: () => Promise<Undo>,
): Promise<boolean> => attempt(async () => keep({ message, undo: await write() }));
