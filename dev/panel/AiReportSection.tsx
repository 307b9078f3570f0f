// PENDING
const AiReportSection = (): null => null;

export default AiReportSection;
