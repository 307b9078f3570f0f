// PENDING
const LongSessionWatch = (): null => null;

export default LongSessionWatch;
