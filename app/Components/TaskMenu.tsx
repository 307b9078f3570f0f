// PENDING
const TaskMenu = (_props: { task: object; onClose: () => void; only?: 'move' }): null => null;

export default TaskMenu;
