// PENDING
const DayTasks = (_props: { day: string; goalId?: string; withArchived?: boolean }): null => null;

export default DayTasks;
