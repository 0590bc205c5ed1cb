import {formatCount, formatNumber} from '../../utils/formatText';

export const syncStrings = {
  editOfDeletedItem: 'Something you changed had been deleted on another phone.',

  title: 'Sync',
  stateLabels: {
    synced: 'Synced',
    syncing: 'Syncing',
    offline: 'Offline',
    signInRequired: 'Signed out',
    failed: 'Sync paused',
  },
  stateDescriptions: {
    synced: 'Everything on this phone is backed up to your account.',
    syncing: 'Backing up your changes and checking for new ones.',
    offline: "Keep working. Changes are saved on this phone and sync when you're back online.",
    signInRequired: 'Sign in again to sync. Your changes are saved on this phone.',
    failed: "We couldn't sync, and we'll keep trying. Your changes are saved on this phone.",
  },
  notSynced: 'Not synced',
  formatWaitingCount: (count: number): string => `${formatNumber(count)} waiting`,
  formatDeniedDescription: (count: number): string =>
    `The server didn't accept ${formatCount(count, 'change')}, so ${count === 1 ? 'it is' : 'they are'} saved on this phone only.`,
  unreadableTitle: 'Update Pitchfolio',
  formatUnreadableMessage: (count: number): string =>
    `This version of Pitchfolio can't show ${formatCount(count, 'item')} in your account. Update the app to see everything.`,
  formatStatusLabel: (label: string): string => `Sync status: ${label}`,
  syncNow: 'Sync now',

  restoreTitle: 'Getting your account ready',
  restoreMessage:
    'Your contacts, playbooks and history are being copied to this phone, so that they work offline.',
  restoreProgress: 'Downloading',
  restoreOfflineTitle: 'Waiting for a connection',
  restoreOfflineMessage: "The download continues where it stopped as soon as you're back online.",
  restoreSignedOutTitle: 'Your session has ended',
  restoreSignedOutMessage: 'Sign out, then sign in again to download your account.',
  continueDuringRestore: 'Continue while it downloads',
  signOut: 'Sign out',

  openFailureTitle: "We couldn't open your data",
  openFailureMessage: 'Check that this phone has free storage and that Pitchfolio is up to date.',
};
