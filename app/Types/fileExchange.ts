// PENDING
export type FileExchange = object;
