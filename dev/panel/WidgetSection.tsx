// PENDING
const WidgetSection = (): null => null;

export default WidgetSection;
