// PENDING
export type Shell = object;
