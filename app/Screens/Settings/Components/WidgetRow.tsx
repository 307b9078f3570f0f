// PENDING
const WidgetRow = (): null => null;

export default WidgetRow;
