// PENDING
const SyncRow = (): null => null;

export default SyncRow;
