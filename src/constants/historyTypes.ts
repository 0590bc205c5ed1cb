import type {HistoryType} from '@pitchfolio/domain';
import type {IconName} from './theme';

/** In the order of the filter sheet. */
export const HISTORY_TYPES: Record<
  HistoryType,
  {icon: IconName; label: string; pluralLabel: string}
> = {
  share: {icon: 'send-outline', label: 'Shared', pluralLabel: 'Shares'},
  call: {icon: 'phone-outline', label: 'Call', pluralLabel: 'Calls'},
  sms: {icon: 'message-text-outline', label: 'Text message', pluralLabel: 'Text messages'},
  email: {icon: 'email-outline', label: 'Email', pluralLabel: 'Emails'},
  note: {icon: 'note-text-outline', label: 'Note', pluralLabel: 'Notes'},
  action: {icon: 'checkbox-marked-outline', label: 'Action', pluralLabel: 'Actions'},
  followup: {icon: 'calendar-clock-outline', label: 'Follow-up', pluralLabel: 'Follow-ups'},
  update: {icon: 'sync', label: 'Contact update', pluralLabel: 'Contact updates'},
  vcard: {icon: 'card-account-mail-outline', label: 'vCard', pluralLabel: 'vCards'},
};
