export const REMINDERS = {
  channel: 'Reminders',
  off: 'Notifications are off – enable in Settings',
} as const;
