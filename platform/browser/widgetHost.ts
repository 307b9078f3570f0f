// PENDING
export const createBrowserWidgetHost = (): object => ({});
