import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { SECOND_MS } from '@Constants/durations';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useHoldOpen } from '@Hooks/useHoldOpen';
import type { SessionInput } from '@Store/actions/timer';
import type { Planner } from '@Store/planner';
import type { Task, TimerSession } from '@Types/entities';
import type { Instant } from '@Types/time';
import { instantOf, timePart, wallTimeAt } from '@Utils/wallClock';

import { checkAmount, inputOf, type SessionValues, UNITS, valuesOf } from './sessionValues';

const SUGGESTED_SECONDS = 30 * 60;

/** A session that ends now, or starts at that time of day on the date of an earlier task. */
const suggestedStart = ({ device, store }: Planner, { date }: Task, seconds: number): Instant => {
  const recently = device.clock.now() - seconds * SECOND_MS;
  return date && date < store.getState().today
    ? instantOf(`${date}T${timePart(wallTimeAt(recently))}`)
    : recently;
};

interface SessionForm {
  form: UseFormReturn<SessionValues>;
  opened: SessionInput;
  entered(): SessionInput;
  /** Until a start is chosen, a longer new session starts earlier rather than end in the future. */
  followLength(): void;
}

export const useSessionForm = (task: Task, session?: TimerSession): SessionForm => {
  const planner = usePlanner();
  const [suggested, setSuggested] = useState(() =>
    suggestedStart(planner, task, SUGGESTED_SECONDS),
  );
  const opened = session ?? { startedAt: suggested, seconds: SUGGESTED_SECONDS };
  const form = useForm({ defaultValues: valuesOf(opened) });
  const entered = (): SessionInput => inputOf(form.getValues(), opened);
  useHoldOpen(form.formState.isDirty);

  const followLength = (): void => {
    const isLength = form.getValues(UNITS).every((amount) => checkAmount(amount) === true);
    if (session || !isLength || entered().startedAt !== suggested) return;
    const startedAt = suggestedStart(planner, task, entered().seconds);
    const { day, time } = valuesOf({ ...opened, startedAt });
    setSuggested(startedAt);
    form.setValue('day', day);
    form.setValue('time', time);
  };

  return { form, opened, entered, followLength };
};
