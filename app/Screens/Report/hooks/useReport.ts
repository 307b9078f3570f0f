import { useEffect, useState } from 'react';

import { usePlanner } from '@Contexts/PlannerProvider';
import { type ReportResult, requestReport } from '@Services/report';
import type { Month } from '@Types/time';

interface ReportState {
  /** Undefined while the report is being written. */
  result: ReportResult | undefined;
  writeAgain(): void;
}

export const useReport = (month: Month): ReportState => {
  const planner = usePlanner();
  const [round, setRound] = useState(0);
  const [answer, setAnswer] = useState<{ request: string; result: ReportResult }>();
  const request = `${month} ${round}`;

  useEffect(
    () => requestReport(planner, month, (result) => setAnswer({ request, result })),
    [planner, month, request],
  );

  return {
    result: answer?.request === request ? answer.result : undefined,
    writeAgain: () => setRound(round + 1),
  };
};
