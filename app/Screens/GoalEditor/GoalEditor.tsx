// PENDING
const GoalEditor = (): null => null;

export default GoalEditor;
