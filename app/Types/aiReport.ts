// PENDING
export type AiReport = object;
