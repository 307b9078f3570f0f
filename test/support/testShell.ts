// PENDING
export const createTestShell = () => ({});
