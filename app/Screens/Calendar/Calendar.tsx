// PENDING
const Calendar = (): null => null;

export default Calendar;
