// A session as its form holds it, and the rules of that form.
import { SESSIONS } from '@Constants/strings/sessions';
import type { SessionInput } from '@Store/actions/timer';
import type { Day, TimeOfDay } from '@Types/time';
import { clockParts } from '@Utils/durationNames';
import { dayPart, instantOf, timePart, wallTimeAt } from '@Utils/wallClock';

const LARGEST_AMOUNT = 9999;

export const UNITS = ['hours', 'minutes', 'seconds'] as const;

export interface SessionValues {
  day: Day;
  time: TimeOfDay | null;
  hours: string;
  minutes: string;
  seconds: string;
}

export const valuesOf = (session: SessionInput): SessionValues => {
  const start = wallTimeAt(session.startedAt);
  const [hours = '', minutes = '', seconds = ''] = clockParts(session.seconds).map(String);
  return { day: dayPart(start), time: timePart(start), hours, minutes, seconds };
};

/** The form shows the start to the minute, so one that is left alone keeps its exact instant. */
export const inputOf = (values: SessionValues, opened: SessionInput): SessionInput => {
  const { day, time, hours, minutes, seconds } = values;
  const isMoved = time !== null && `${day}T${time}` !== wallTimeAt(opened.startedAt);
  return {
    startedAt: isMoved ? instantOf(`${day}T${time}`) : opened.startedAt,
    seconds: (Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds),
  };
};

/** A blank counts as zero. */
export const checkAmount = (text: string): true | string => {
  if (Number(text) < 0) return SESSIONS.negative;
  if (!/^\d*$/.test(text.trim())) return SESSIONS.notWhole;
  return Number(text) <= LARGEST_AMOUNT || SESSIONS.atMost(LARGEST_AMOUNT);
};
