// PENDING
export const startSync =
  (_planner: object): (() => void) =>
  () =>
    undefined;
