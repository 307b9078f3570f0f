// PENDING
const RecentlyDeleted = (): null => null;

export default RecentlyDeleted;
