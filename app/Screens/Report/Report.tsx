// PENDING
const Report = (): null => null;

export default Report;
