// PENDING
export const createBrowserShell = (): object => ({});
