import type {CompanyRefusalReason, InviteRole, Role} from '@pitchfolio/domain';
import {formatCount} from '../../utils/formatText';

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Admin',
  employee: 'Employee',
  partner: 'Partner',
};

const ROLE_PHRASES: Record<Role, string> = {
  admin: 'an admin',
  employee: 'an employee',
  partner: 'a partner',
};

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  admin: 'Publishes playbooks and manages members',
  employee: 'Shares from the playbooks for employees',
  partner: 'Shares from the playbooks for partners',
};

export const companyStrings = {
  title: 'Company',
  unknownName: 'your company',
  loading: 'Loading your company',
  offlineTitle: "You're offline",
  offlineFirstLoad: "Your company's details will appear once you're connected.",
  offlineAdmin: "You're offline. Connect to replace codes, manage members or leave.",
  offlineMember: "You're offline. You can still use company playbooks and contacts.",
  privacyNote:
    'Members see only the contacts and lists that you share. Your notes, history, actions and follow-ups stay private.',
  playbooks: 'Company playbooks',
  publishHint: 'None yet. Create a playbook and choose who can use it.',
  contacts: 'Company contacts',
  formatMemberCount: (count: number): string => formatCount(count, 'member'),
  formatPlaybookCount: (count: number): string =>
    count === 0 ? 'None published yet' : `${formatCount(count, 'playbook')} to share from`,
  formatContactCount: (count: number): string =>
    count === 0
      ? 'None yet. Open a contact or a list to share it.'
      : `${formatCount(count, 'contact')} shared by members`,
  formatPlaybookCopyNotice: (copyName: string): string =>
    `You're no longer an admin, so your unsynced changes were saved as “${copyName}” in your own playbooks.`,
};

export const companySetupStrings = {
  benefitsTitle: 'Sell as a team',
  benefits: [
    {
      icon: 'book-open-page-variant-outline',
      title: 'Company playbooks',
      subtitle: 'Share the material that your admins publish',
    },
    {
      icon: 'card-account-details-outline',
      title: 'Company contacts',
      subtitle: 'See the contacts and lists that members share',
    },
    {
      icon: 'lock-outline',
      title: 'Private by default',
      subtitle: 'Your contacts stay yours until you share them',
    },
  ] as const,
  offline: "You're offline. Connect to join or create a company.",
  joinTab: 'Join a company',
  createTab: 'Create a company',
  codeLabel: 'Invite code',
  codePlaceholder: 'ABCD 2345',
  codeHelp: "Ask your company's admin for the 8-character code.",
  join: 'Join company',
  joined: "You've joined the company",
  nameLabel: 'Company name',
  nameHelp: "You'll be its admin, and can invite employees and partners.",
  create: 'Create company',
  created: 'Company created',
};

export const inviteStrings = {
  title: 'Invite codes',
  codeLabels: {employee: 'Employee code', partner: 'Partner code'} satisfies Record<
    InviteRole,
    string
  >,
  codeDescriptions: {
    employee: 'For your own staff',
    partner: 'For channel partners',
  } satisfies Record<InviteRole, string>,
  copy: 'Copy',
  copied: 'Code copied',
  share: 'Share',
  replace: 'Replace',
  replaced: 'Code replaced',
  replaceMessage: 'The current code stops working at once. People who have already joined stay.',
  formatActionLabel: (action: string, role: InviteRole): string => `${action} ${role} code`,
  formatReplaceTitle: (role: InviteRole): string => `Replace the ${role} code?`,
  formatInvitationTitle: (companyName: string): string => `Join ${companyName} on Pitchfolio`,
  formatInvitation: (companyName: string, role: InviteRole, code: string): string =>
    `Join ${companyName} on Pitchfolio as ${ROLE_PHRASES[role]}. Open the menu, choose Company and enter this code: ${code}`,
};

export const memberStrings = {
  title: 'Members',
  unknownName: 'A co-worker',
  search: 'Search members',
  noMatchTitle: 'No members found',
  noMatchMessage: 'Try another name or email address.',
  emptyTitle: 'No co-workers yet',
  emptyMessage: 'People appear here once they join your company.',
  seeAll: 'See all',
  save: 'Save role',
  remove: 'Remove',
  removeLabel: 'Remove member',
  onlyAdmin: "You're the only admin. Make another member an admin before changing your own role.",
  demoteConfirm: 'Change role',
  demoteSelfTitle: 'Stop being an admin?',
  demoteSelfMessage:
    'Your company playbooks pass to another admin, and only an admin can give you the role back.',
  demoteMessage: 'Their company playbooks pass to another admin.',
  formatSelfName: (name: string): string => `${name} (you)`,
  formatDemoteTitle: (name: string, role: Role): string => `Make ${name} ${ROLE_PHRASES[role]}?`,
  formatRoleChanged: (name: string, role: Role): string => `${name} is now ${ROLE_PHRASES[role]}`,
  formatRemoveTitle: (name: string): string => `Remove ${name}?`,
  removeMessage:
    "They lose the company's playbooks, contacts and lists, and the ones they shared go with them. Replace the invite codes so that they can't rejoin.",
  formatRemoved: (name: string): string => `${name} was removed`,
};

export const leaveStrings = {
  leave: 'Leave company',
  confirm: 'Leave',
  message:
    "You'll lose the company's playbooks, contacts and lists, and the contacts and lists you shared become private again. Your notes and history stay with you.",
  adminNote: 'Your company playbooks pass to another admin.',
  onlyMemberMessage:
    "You're the only member, so the company closes and its invite codes stop working. Its playbooks become your own.",
  handOverTitle: 'Choose a new admin first',
  handOverMessage: "You're the only admin. Pick who takes over when you leave.",
  formatSuccessorNote: (name: string): string =>
    `${name} becomes the admin and takes over the company playbooks.`,
  formatTitle: (companyName: string): string => `Leave ${companyName}?`,
  formatLeft: (companyName: string): string => `You've left ${companyName}`,
};

export const coWorkerStrings = {
  title: 'Choose a co-worker',
  subtitle: "They're added to your contacts.",
};

export const assignmentStrings = {
  noCompany: 'Join or create a company first, under Company in the menu.',
  notListOwner: 'Only the owner of this list can share or withdraw it.',
  discardNotice: "Something you shared stays private, because you're no longer in that company.",
  contactDescription:
    'Lets employees and partners see these details. Your notes and history stay private.',
  listDescription: 'Lets employees and partners see this list and its contacts.',
  removeFromListsFirst: 'To make this contact private, take it out of your shared lists first.',
  shareConfirm: 'Share list',
  sharingProgress: 'Sharing contacts',
  withdrawalProgress: 'Withdrawing contacts',
  formatLabel: (companyName: string): string => `Share with ${companyName}`,
  formatAssignedByLists: (listNames: string[]): string =>
    listNames.length === 1
      ? `Stays shared while in the list “${listNames[0]}”.`
      : `Stays shared while in the lists ${listNames.map(name => `“${name}”`).join(', ')}.`,
  formatShareTitle: (listName: string, companyName: string): string =>
    `Share “${listName}” with ${companyName}?`,
  formatShareMessage: (contactCount: number): string =>
    contactCount === 0
      ? 'Employees and partners will see this list, and any of your contacts that you add to it.'
      : `Employees and partners will see this list and your ${formatCount(contactCount, 'contact')} in it. Your notes and history stay private.`,
  formatListWithdrawn: (stillSharedCount: number): string =>
    stillSharedCount === 0
      ? 'The list and its contacts are private again'
      : `The list is private again. ${formatCount(stillSharedCount, 'contact is', 'contacts are')} still shared, directly or in another list.`,
};

export const companyRefusalMessages: Record<string, string | undefined> = {
  alreadyMember: "You're already in a company. Leave it before joining another.",
  departurePending:
    "We're still taking your contacts back from your last company. Try again in a few minutes.",
  lastAdmin: 'A company needs an admin. Make another member an admin first.',
  memberNotFound: 'This person is no longer in the company.',
  notAdmin: 'Only a company admin can do this.',
  rateLimited: "That's too many attempts. Try again in an hour.",
  unknownInviteCode:
    "That code doesn't match a company. Check it, or ask your admin for the current one.",
} satisfies Record<CompanyRefusalReason, string>;
