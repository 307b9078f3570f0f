// PENDING
const Inbox = (): null => null;

export default Inbox;
