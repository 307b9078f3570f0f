// PENDING
export const registerWidgetEvents = (_planner: object): void => undefined;
