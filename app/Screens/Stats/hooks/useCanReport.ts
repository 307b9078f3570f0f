import { useEffect, useState } from 'react';

import { usePlanner } from '@Contexts/PlannerProvider';
import { canReport } from '@Services/stats';

/** Asks again on each return, since the model can be switched on or off outside the app. */
export const useCanReport = (isShown: boolean): boolean => {
  const planner = usePlanner();
  const [answer, setAnswer] = useState(false);
  useEffect(() => {
    if (!isShown) return undefined;
    const ask = (): void => void canReport(planner).then(setAnswer);
    ask();
    return planner.device.lifecycle.onForeground(ask);
  }, [planner, isShown]);
  return answer;
};
