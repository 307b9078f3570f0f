// PENDING
const Routines = (): null => null;

export default Routines;
