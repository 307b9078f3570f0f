// PENDING
const DDays = (): null => null;

export default DDays;
