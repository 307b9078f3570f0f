export const QUICK_ADD = {
  field: (goal: string) => `New task in ${goal}`,
  placeholder: 'Add a task, or “essay friday 7pm”',
  add: 'Add task',
  stop: (goal: string) => `Stop adding to ${goal}`,
  dismiss: (when: string) => `Dismiss ${when}`,
  unsaved: (text: string) => `Not saved: ${text}`,
} as const;
