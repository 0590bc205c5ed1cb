import {ACTIVITY_PERIOD_DAYS, type SystemListId} from '@pitchfolio/domain';
import type {IconName} from './theme';

export interface ListDescription {
  icon: IconName;
  name: string;
  description: string;
  emptyMessage: string;
}

export const SYSTEM_LISTS: Record<SystemListId, ListDescription> = {
  recent: {
    icon: 'history',
    name: 'Recent',
    description: `Added or active in the last ${ACTIVITY_PERIOD_DAYS} days`,
    emptyMessage: 'People you add, call or share with appear here.',
  },
  pendingActions: {
    icon: 'checkbox-marked-outline',
    name: 'Pending actions',
    description: 'One of you still owes something',
    emptyMessage: 'Contacts with an open action appear here, earliest due first.',
  },
  pendingFollowUps: {
    icon: 'calendar-clock-outline',
    name: 'Pending follow-ups',
    description: 'A follow-up is scheduled',
    emptyMessage: 'Contacts with a follow-up appear here, earliest due first.',
  },
  goingCold: {
    icon: 'snowflake',
    name: 'Going cold',
    description: `No contact for ${ACTIVITY_PERIOD_DAYS} days, nothing planned`,
    emptyMessage: 'Contacts appear here when you lose touch and have nothing planned.',
  },
  neverContacted: {
    icon: 'account-question-outline',
    name: 'Never contacted',
    description: 'No call, text, email or share yet',
    emptyMessage: "Contacts you haven't reached out to yet appear here.",
  },
  needsFixing: {
    icon: 'wrench-outline',
    name: 'Needs fixing',
    description: 'Bounced or invalid details',
    emptyMessage: 'Every number and address looks right.',
  },
  company: {
    icon: 'office-building-outline',
    name: 'Company',
    description: 'Shared by you and co-workers',
    emptyMessage: 'Contacts that anyone assigns to the company appear here.',
  },
};

/** True for a list whose members change as time passes, without any write. */
export function isTimeDependentList(listId: string | undefined): boolean {
  return listId === 'recent' || listId === 'goingCold';
}
