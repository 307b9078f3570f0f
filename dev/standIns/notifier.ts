// PENDING
export const createStandInNotifier = (): object => ({});
