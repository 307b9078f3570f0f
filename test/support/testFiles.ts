// PENDING
export const createTestFiles = () => ({});
