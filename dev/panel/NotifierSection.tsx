// PENDING
const NotifierSection = (): null => null;

export default NotifierSection;
