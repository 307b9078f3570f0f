export const REPORT = {
  writing: 'Writing your report…',
  origin:
    'Written on this device by its built-in model, from the month’s totals and your goals’ names. It can make mistakes.',
  copy: 'Copy',
  copied: 'Report copied',
  notCopied: 'The report could not be copied. Select its text and copy that.',
  regenerate: 'Regenerate',
  retry: 'Retry',
  failed: {
    title: 'Report could not be generated',
    line: 'The model on this device gave no answer. It may be busy.',
  },
  unavailable: {
    title: 'No AI report on this device',
    line: 'The report needs a language model that is built into the device.',
  },
  nothingToReport: {
    title: 'Nothing to report',
    line: 'Choose a month that has tasks or timer time.',
  },
} as const;
