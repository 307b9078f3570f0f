// PENDING
const Privacy = (): null => null;

export default Privacy;
