import { useEffect, useState } from 'react';
import { create } from 'zustand';

import { MAX_LENGTH } from '@Constants/limits';
import { FORMS } from '@Constants/strings/common';
import { TASKS } from '@Constants/strings/tasks';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useHoldOpen } from '@Hooks/useHoldOpen';
import { useReminderPermission } from '@Hooks/useReminderPermission';
import { type DatedLine, type DateParser, readDatedLine } from '@Rules/quickAdd';
import { attempt, showToast } from '@Services/feedback';
import { createTask } from '@Store/actions/tasks';
import type { Day } from '@Types/time';
import { shortDayName } from '@Utils/dayNames';
import { createQueue } from '@Utils/queue';

import { requiredText } from '../../forms/textRules';

interface Entry {
  text: string;
  /** The ending that the user has said is no date. */
  dismissed?: string;
}

interface Draft extends Entry {
  error?: string;
  /** Lines that were not saved, and came back when the next was already being typed. */
  unsaved: readonly Entry[];
}

interface QuickAdd extends Draft {
  dated: DatedLine | null;
  type(text: string): void;
  dismissDate(): void;
  /** False when the line was empty. */
  submit(): boolean;
  /** Puts an unsaved line back in the field, in exchange for what is there. */
  takeUp(entry: Entry): void;
}

const BLANK: Draft = { text: '', unsaved: [] };
const TITLE_RULE = requiredText(FORMS.title, MAX_LENGTH.title);

/** By goal. A draft outlives its line, so neither closing it nor a new layout loses text. */
const useDrafts = create<Record<string, Draft>>(() => ({}));
const inTurn = createQueue();

/** If it can't be fetched no chip has shown, and the line is saved as typed. */
const loadParser = (): Promise<DateParser | undefined> =>
  import('@Rules/dateParsers').then(
    ({ DATE_PARSERS }) => DATE_PARSERS.en(),
    () => undefined,
  );

export const useQuickAdd = (goalId: string, day: Day): QuickAdd => {
  const planner = usePlanner();
  const askToRemind = useReminderPermission();
  const draft = useDrafts((drafts) => drafts[goalId] ?? BLANK);
  const [loadedParser, setLoadedParser] = useState<DateParser>();
  useEffect(() => void loadParser().then(setLoadedParser), []);
  useHoldOpen(draft.text.trim() !== '' || draft.unsaved.length > 0);

  const latest = (): Draft => useDrafts.getState()[goalId] ?? BLANK;
  const change = (changes: Partial<Draft>): void =>
    useDrafts.setState({ [goalId]: { ...latest(), ...changes } });

  const read = ({ text, dismissed }: Entry, parser?: DateParser): DatedLine | null => {
    const { dayStartsAt } = planner.store.getState().settings;
    const now = planner.device.clock.now();
    const line = parser && readDatedLine(text, parser, { day, now, dayStartsAt });
    return line && line.phrase !== dismissed ? line : null;
  };

  const save = async (entry: Entry): Promise<void> => {
    const asTyped = { title: entry.text.trim(), date: day, reminderAt: null };
    const { title, date, reminderAt } = read(entry, await loadParser()) ?? asTyped;
    const verdict = TITLE_RULE.validate(title);
    const write = (): Promise<unknown> => createTask(planner, { title, goalId, date, reminderAt });
    if (verdict === true && (await attempt(write))) {
      const place = shortDayName(date, planner.store.getState().today);
      if (date !== day) showToast({ message: TASKS.addedTo(place) });
      if (reminderAt) void askToRemind();
      return;
    }
    const { text, unsaved } = latest();
    const error = verdict === true ? undefined : verdict;
    change({ error, ...(text ? { unsaved: [...unsaved, entry] } : entry) });
  };

  const dated = read(draft, loadedParser);
  return {
    ...draft,
    dated,
    type: (text) => change({ text, error: undefined, ...(!text && { dismissed: undefined }) }),
    dismissDate: () => change({ dismissed: dated?.phrase }),
    submit: () => {
      const { text, dismissed } = latest();
      // Emptied before the save, so that a second Enter finds nothing and the next keys are kept.
      change({ text: '', dismissed: undefined, error: undefined });
      if (!text.trim()) return false;
      // The save may wait for the parser, and for longer than the line stays open.
      const letGo = planner.device.desk?.holdOpen();
      void inTurn(() => save({ text, dismissed })).finally(letGo);
      return true;
    },
    takeUp: (entry) => {
      const { text, dismissed, unsaved } = latest();
      const others = unsaved.filter((other) => other !== entry);
      change({ ...entry, unsaved: text.trim() ? [...others, { text, dismissed }] : others });
    },
  };
};
