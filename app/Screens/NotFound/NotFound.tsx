// PENDING
const NotFound = (): null => null;

export default NotFound;
