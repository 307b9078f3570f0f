// PENDING
const TimerCard = (_props: { task: object; goal: object }): null => null;

export default TimerCard;
