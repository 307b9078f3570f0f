// PENDING
export const createPhoneFileExchange = (): object => ({});
