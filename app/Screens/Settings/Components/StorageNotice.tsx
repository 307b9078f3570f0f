// PENDING
const StorageNotice = (): null => null;

export default StorageNotice;
