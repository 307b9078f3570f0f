// PENDING
const Widget = (): null => null;

export default Widget;
