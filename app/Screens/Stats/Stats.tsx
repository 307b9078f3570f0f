// PENDING
const Stats = (): null => null;

export default Stats;
