// PENDING
const TimerBar = (): null => null;

export default TimerBar;
