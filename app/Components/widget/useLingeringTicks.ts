import { useEffect, useState } from 'react';

import type { WidgetDay } from '@Types/widget';

const LINGER_MS = 500;

interface Shown {
  day: WidgetDay | undefined;
  ticked: readonly string[];
}

/** Holds the list still after a tick, so that the tick is seen and a double click hits no other task. */
export const useLingeringTicks = (day: WidgetDay | undefined): [Shown, (id: string) => void] => {
  const [held, setHeld] = useState<Shown>();
  useEffect(() => {
    if (!held) return;
    const timer = setTimeout(() => setHeld(undefined), LINGER_MS);
    return () => clearTimeout(timer);
  }, [held]);
  const shown = held ?? { day, ticked: [] };
  return [shown, (id) => setHeld({ day: shown.day, ticked: [...shown.ticked, id] })];
};
