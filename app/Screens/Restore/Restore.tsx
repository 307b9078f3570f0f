// PENDING
const Restore = (): null => null;

export default Restore;
