// PENDING
export const createBrowserAiReport = (): object => ({});
