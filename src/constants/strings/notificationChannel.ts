/** Shown in Android's notification settings. */
export const notificationChannelStrings = {
  name: 'Reminders',
  description: 'Follow-ups and actions that are due',
};
