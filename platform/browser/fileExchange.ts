// PENDING
export const createBrowserFileExchange = (): object => ({});
