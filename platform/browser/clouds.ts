// PENDING
export const createBrowserClouds = (): never[] => [];
