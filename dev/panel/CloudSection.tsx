// PENDING
const CloudSection = (): null => null;

export default CloudSection;
