import { useState } from 'react';

import type { ReportProgress } from '@Utils/pacing';

import { useBusy } from './useBusy';

export interface Progress {
  label: string;
  done: number;
  total: number;
}

type Run = (label: string, work: (report: ReportProgress) => Promise<unknown>) => Promise<void>;

/** As `useBusy`, with how far the work has come, ready for a `ProgressBar`. */
export const useLongWork = (): [progress: Progress | null, run: Run] => {
  const [isBusy, run] = useBusy();
  const [label, setLabel] = useState('');
  // In whole percent, so that a report that changes nothing on screen renders nothing.
  const [percent, setPercent] = useState(0);
  const report: ReportProgress = (done, total) =>
    setPercent(Math.floor((100 * done) / (total || 1)));
  return [
    isBusy ? { label, done: percent, total: 100 } : null,
    (name, work) =>
      run(() => {
        setLabel(name);
        setPercent(0);
        return work(report);
      }),
  ];
};
