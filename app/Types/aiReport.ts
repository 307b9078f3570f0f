export interface ReportFigures {
  tasksDone: number;
  tasksPlanned: number;
  /** Null when there are no tasks. */
  percentDone: number | null;
  timerMinutes: number;
}

/** All that a model is told: totals and goals' names. The model reads these field names too. */
export interface ReportStats extends ReportFigures {
  month: string;
  monthIsOver: boolean;
  percentDoneOfThoseDueSoFar: number | null;
  percentagePointsGainedSinceMonthBefore: number | null;
  daysWithSomethingDone: number;
  bestDay: { date: string; tasksDone: number } | null;
  goals: (ReportFigures & { name: string })[];
}

/** The system's built-in language model. */
export interface AiReport {
  /** True only when the model is on the device already. */
  isAvailable(): Promise<boolean>;
  /** The signal stops the work, where the model can be stopped. */
  summarize(stats: ReportStats, signal?: AbortSignal): Promise<string>;
}

export interface PromptMessage {
  role: 'system' | 'user';
  content: string;
}
