export const navigationStrings = {
  openMenu: 'Open menu',
  closeMenu: 'Close menu',
  profile: 'My profile',
  shareVcard: 'Share vCard',
  notifications: 'Notifications',
  company: 'Company',
  duplicates: 'Duplicates',
  settings: 'Settings',
  signOut: 'Sign out',
  formatNotificationsLabel: (unreadCount: number): string =>
    unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications',
  formatDuplicatesLabel: (pairCount: number): string =>
    pairCount > 0 ? `Duplicates, ${pairCount} to review` : 'Duplicates',
};
