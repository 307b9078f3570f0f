import * as v from 'valibot';

import { LATEST_DAY_START_HOUR } from '@Constants/limits';
import type { Settings } from '@Types/settings';

export const DEFAULT_SETTINGS: Settings = { weekStart: 'mon', theme: 'dark', dayStartsAt: 0 };

const hour = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(LATEST_DAY_START_HOUR));

const SETTINGS = v.fallback(
  v.object({
    weekStart: v.fallback(v.picklist(['sun', 'mon']), DEFAULT_SETTINGS.weekStart),
    theme: v.fallback(v.picklist(['dark', 'light', 'system']), DEFAULT_SETTINGS.theme),
    dayStartsAt: v.fallback(hour, DEFAULT_SETTINGS.dayStartsAt),
  }),
  DEFAULT_SETTINGS,
);

export const readSettings = (stored: unknown): Settings => v.parse(SETTINGS, stored);
