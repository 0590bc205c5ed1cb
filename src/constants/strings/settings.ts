export const settingsStrings = {
  title: 'Settings',
  account: 'Account',
  aiConsent: 'Allow AI rewrites',
  aiConsentDescription: 'Sends a message to an outside AI service when you ask for a rewrite.',
  formatVersion: (version: string): string => `Pitchfolio version ${version}`,

  deleteAccount: 'Delete account',
  deleteWarningTitle: "This can't be undone",
  formatDeleteWarning: (email: string): string =>
    `Deleting ${email} removes its data from our servers and from this phone.`,
  deletedData: 'What is deleted',
  deletedItems: [
    {
      icon: 'card-account-details-outline',
      title: 'Contacts and lists',
      subtitle: "Including those shared with your company. Your phone's address book stays.",
    },
    {
      icon: 'clock-outline',
      title: 'History and reminders',
      subtitle: 'Shares, notes, actions and follow-ups.',
    },
    {
      icon: 'book-open-page-variant-outline',
      title: 'Personal playbooks',
      subtitle: 'Any you published for a company pass to another admin.',
    },
    {
      icon: 'account-outline',
      title: 'Profile and sign-in',
      subtitle: 'You also leave your company, if you have one.',
    },
  ],
  keepCopy: 'Keep a copy first',
  confirmDeletion: 'Delete my account',
  deleteTitle: 'Delete your account?',
  deleteMessage: "All of your data will be removed, and we can't bring it back.",
  signInToDelete: "Sign in to show that it's you. Your account is then deleted.",
  accountDeleted: 'Your account has been deleted',
} as const;
