// PENDING
const TimerTotal = (_props: { taskId: string }): null => null;

export default TimerTotal;
