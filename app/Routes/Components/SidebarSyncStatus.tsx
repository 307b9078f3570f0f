// PENDING
const SidebarSyncStatus = (): null => null;

export default SidebarSyncStatus;
