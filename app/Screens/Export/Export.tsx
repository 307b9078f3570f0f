// PENDING
const Export = (): null => null;

export default Export;
