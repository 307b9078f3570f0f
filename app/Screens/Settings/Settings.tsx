// PENDING
const Settings = (): null => null;

export default Settings;
