// PENDING
const Today = (): null => null;

export default Today;
