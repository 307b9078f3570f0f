// PENDING
export const createStandInClouds = (): never[] => [];
