// PENDING
export const startReminders =
  (_planner: object): (() => void) =>
  () =>
    undefined;

export const reconcileReminders = async (_planner: object): Promise<void> => undefined;
