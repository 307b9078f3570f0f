// PENDING
export const createStandInWidgetHost = (_parts?: object): object => ({});
