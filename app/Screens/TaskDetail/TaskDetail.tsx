// PENDING
const TaskDetail = (): null => null;

export default TaskDetail;
