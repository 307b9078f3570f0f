// PENDING
const PinnedDDays = (): null => null;

export default PinnedDDays;
