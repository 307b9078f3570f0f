// PENDING
const ReconnectNotice = (): null => null;

export default ReconnectNotice;
