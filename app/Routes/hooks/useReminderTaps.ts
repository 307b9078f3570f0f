// PENDING
export const useReminderTaps = (_openTask: (taskId: string) => void): void => undefined;
