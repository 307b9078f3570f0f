// PENDING
const GoalDay = (): null => null;

export default GoalDay;
