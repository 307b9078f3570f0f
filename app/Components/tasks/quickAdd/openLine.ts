import { useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { create } from 'zustand';

import type { Day } from '@Types/time';

// Kept outside the list, which a change of layout may rebuild under another parent.
const useLine = create<{ screen?: string; day?: Day; goalId?: string }>(() => ({}));

/** The goal whose quick add line is open in this screen's list, and how to choose another or none. */
export const useOpenLine = (day: Day): [string | undefined, (goalId?: string) => void] => {
  const screen = useRoute().key;
  const open = useCallback(
    (goalId?: string) => useLine.setState({ screen, day, goalId }),
    [screen, day],
  );
  useEffect(() => {
    const line = useLine.getState();
    if (line.screen === screen && line.day !== day) open(undefined);
  }, [screen, day, open]);
  return [
    useLine((line) => (line.screen === screen && line.day === day ? line.goalId : undefined)),
    open,
  ];
};
