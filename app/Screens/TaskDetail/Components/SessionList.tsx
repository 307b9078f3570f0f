// PENDING
const SessionList = (_props: { task: object; goal: object }): null => null;

export default SessionList;
