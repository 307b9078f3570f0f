// PENDING
export const createPhoneShell = (): object => ({});
