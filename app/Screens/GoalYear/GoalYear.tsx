// PENDING
const GoalYear = (): null => null;

export default GoalYear;
