import type { AiReport, ReportStats } from '@Types/aiReport';

export type ModelBehaviour = 'unavailable' | 'answer' | 'fail' | 'hang';

export interface StandInAiReport extends AiReport {
  behaviour(): ModelBehaviour;
  behave(behaviour: ModelBehaviour): void;
  /** What each call to `summarize` was given. */
  received: ReportStats[];
}

export const createStandInAiReport = (): StandInAiReport => {
  const received: ReportStats[] = [];
  let behaviour: ModelBehaviour = 'unavailable';
  return {
    received,
    behaviour: () => behaviour,
    behave: (choice) => {
      behaviour = choice;
    },
    isAvailable: async () => behaviour !== 'unavailable',
    summarize: async (stats) => {
      received.push(stats);
      if (behaviour === 'hang') return new Promise(() => undefined);
      if (behaviour !== 'answer') throw new Error('The stand-in model was told to fail');
      const { month, tasksDone, tasksPlanned, timerMinutes } = stats;
      return (
        `In ${month} you finished ${tasksDone} of ${tasksPlanned} tasks and timed ` +
        `${timerMinutes} minutes. This is answer ${received.length} from the stand-in model.`
      );
    },
  };
};
