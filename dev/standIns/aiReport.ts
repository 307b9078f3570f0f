// PENDING
export const createStandInAiReport = (): object => ({});
