// PENDING
const Import = (): null => null;

export default Import;
