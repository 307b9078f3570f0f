// PENDING
export const registerReminderEvents = (_planner: object): void => undefined;
