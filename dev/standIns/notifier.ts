// PENDING
export const createStandInNotifier = (_parts?: object): object => ({});
