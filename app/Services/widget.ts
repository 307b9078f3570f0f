// PENDING
export const startWidget =
  (_planner: object): (() => void) =>
  () =>
    undefined;
