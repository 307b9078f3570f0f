// PENDING
const RoutineEditor = (): null => null;

export default RoutineEditor;
