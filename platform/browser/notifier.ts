// PENDING
export const createBrowserNotifier = (): object => ({});
