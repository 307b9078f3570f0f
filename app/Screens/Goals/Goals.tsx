// PENDING
const Goals = (): null => null;

export default Goals;
