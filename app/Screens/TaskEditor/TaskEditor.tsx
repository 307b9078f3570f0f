// PENDING
const TaskEditor = (): null => null;

export default TaskEditor;
