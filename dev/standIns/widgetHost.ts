// PENDING
export const createStandInWidgetHost = (): object => ({});
