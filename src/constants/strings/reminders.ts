export const reminderStrings = {
  inboxTitle: 'Notifications',
  formatUnreadCount: (count: string): string => `${count} unread`,
  inboxPermissionDenied:
    'Notifications are off, so reminders appear only here and on the Dashboard.',
  unread: 'New',
  markAllRead: 'Mark all as read',
  emptyTitle: 'No reminders yet',
  emptyMessage: 'When a follow-up or an action is due, its reminder appears here.',
  viewFollowUps: 'See follow-ups',
  settingsTitle: 'Reminders',
  permissionTitle: 'Reminder notifications',
  permissionDescriptions: {
    granted: "You're notified when a follow-up or an action is due.",
    denied:
      'Notifications are off, so reminders appear only on the Dashboard and in Notifications.',
    undetermined: 'Allow notifications to be reminded while the app is closed.',
  },
  lateWarning: 'While the app is closed, reminders can arrive up to an hour late.',
  allowExactAlarms: 'Allow alarms and reminders',
  on: 'On',
  off: 'Off',
  openSettings: 'Turn on in settings',
};
