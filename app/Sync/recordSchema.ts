import * as v from 'valibot';

import { GOAL_COLORS } from '@Constants/goalColors';
import { MAX_LENGTH } from '@Constants/limits';
import type { EntityName } from '@Types/entities';
import type { Stamp, StampedRecord } from '@Types/records';
import type { Instant } from '@Types/time';
import { isDay } from '@Utils/days';
import { isObject } from '@Utils/json';
import { fitsLength } from '@Utils/text';
import { isTimeOfDay, isWallTime } from '@Utils/wallClock';

import { hasContent, LAST_INSTANT } from './record';

/** A routine generates a task for each day since `from`, so centuries of them would hang the app. */
const EARLIEST_ROUTINE_DAY = '2000-01-01';

const isStamp = (value: unknown): value is Stamp =>
  Array.isArray(value) &&
  value.length === 2 &&
  Number.isSafeInteger(value[0]) &&
  value[0] >= 0 &&
  value[0] <= LAST_INSTANT &&
  typeof value[1] === 'string';

const name = v.pipe(v.string(), v.regex(/^[\w.:-]{1,100}$/));
const instant = v.pipe(v.number(), v.minValue(0), v.maxValue(LAST_INSTANT));
const day = v.custom(isDay);
const from = v.custom((value) => isDay(value) && value >= EARLIEST_ROUTINE_DAY);
const order = v.pipe(v.number(), v.finite());

export const isInstant = (value: unknown): value is Instant => v.is(instant, value);

const text = (shortest: number, longest: number): v.GenericSchema =>
  v.custom(
    (value) => typeof value === 'string' && value.length >= shortest && fitsLength(value, longest),
  );

const DATA_SCHEMAS: Record<EntityName, v.GenericSchema> = {
  goal: v.object({
    name: text(1, MAX_LENGTH.goalName),
    color: v.picklist(GOAL_COLORS),
    order: v.optional(order),
    archived: v.optional(v.boolean()),
  }),
  task: v.object({
    goalId: name,
    title: text(1, MAX_LENGTH.title),
    date: v.nullish(day),
    reminderAt: v.nullish(v.custom(isWallTime)),
    done: v.optional(v.boolean()),
    doneAt: v.nullish(instant),
    memo: v.optional(text(0, MAX_LENGTH.memo)),
    routineId: v.nullish(name),
    routineDate: v.nullish(day),
    order: v.optional(order),
    missedOn: v.nullish(day),
    lapsed: v.optional(v.boolean()),
  }),
  routine: v.object({
    goalId: name,
    title: text(1, MAX_LENGTH.title),
    repeat: v.picklist(['daily', 'weekdays']),
    weekdays: v.optional(v.array(v.picklist([1, 2, 3, 4, 5, 6, 7]))),
    startDate: day,
    endDate: v.nullish(day),
    reminderTime: v.nullish(v.custom(isTimeOfDay)),
    from,
  }),
  timerSession: v.object({
    taskId: name,
    startedAt: instant,
    endedAt: v.nullish(instant),
    pauses: v.optional(v.array(v.strictTuple([instant, v.nullable(instant)]))),
    seconds: v.optional(v.pipe(v.number(), v.safeInteger(), v.minValue(0))),
  }),
  dDay: v.object({
    title: text(1, MAX_LENGTH.dDayTitle),
    targetDate: day,
    pinned: v.optional(v.boolean()),
  }),
};

const dataSchemaOf = new Map<string, v.GenericSchema>(Object.entries(DATA_SCHEMAS));

const MARKER_DATA = v.strictObject({
  from: v.optional(from),
  routineId: v.nullish(name),
  routineDate: v.nullish(day),
});

const ENVELOPE = v.object({
  entity: name,
  id: name,
  deletedAt: v.nullish(instant),
  data: v.custom<Record<string, unknown>>(
    (data) => isObject(data) && (data.createdAt === undefined || v.is(instant, data.createdAt)),
  ),
  stamps: v.custom((stamps) => isObject(stamps) && Object.values(stamps).every(isStamp)),
});

/** A record is whole, or it is a bare deletion marker. An unknown entity may hold any fields. */
export const isValidRecord = (value: unknown): value is StampedRecord => {
  if (!v.is(ENVELOPE, value)) return false;
  const schema = dataSchemaOf.get(value.entity);
  if (!schema || v.is(schema, value.data)) return true;
  return typeof value.deletedAt === 'number' && !hasContent(value) && v.is(MARKER_DATA, value.data);
};
