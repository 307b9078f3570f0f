// PENDING
const DDayEditor = (): null => null;

export default DDayEditor;
