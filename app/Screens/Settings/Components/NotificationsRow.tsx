// PENDING
const NotificationsRow = (): null => null;

export default NotificationsRow;
