// PENDING
const SessionList = (_props: { task: object }): null => null;

export default SessionList;
