// PENDING
export const startReminders =
  (_planner: object): (() => void) =>
  () =>
    undefined;
