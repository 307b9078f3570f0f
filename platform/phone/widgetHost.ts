// PENDING
export const createPhoneWidgetHost = (): object => ({});
