// PENDING
export const useReminderPermission = (): (() => Promise<void>) => async () => undefined;
