// PENDING
export const createPhoneNotifier = (): object => ({});
