// PENDING
const SaveBackupRow = (): null => null;

export default SaveBackupRow;
