// PENDING
export type Notifier = object;
