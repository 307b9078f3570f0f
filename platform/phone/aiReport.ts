// PENDING
export const createPhoneAiReport = (): object => ({});
