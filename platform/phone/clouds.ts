// PENDING
export const createPhoneClouds = (): never[] => [];
