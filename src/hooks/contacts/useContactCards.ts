import type {Contact} from '@pitchfolio/domain';
import type {UseInfiniteQueryResult, UseQueryResult} from '@tanstack/react-query';
import {isTimeDependentList} from '../../constants/systemLists';
import {
  type ContactCardData,
  type ContactCursor,
  findContactCard,
  readContactCardPage,
  readContactPage,
} from '../../database/repositories/contactCards';
import {
  type ContactChoice,
  readContactChoicePage,
} from '../../database/repositories/contactChoices';
import {CONTACT_LIST_TABLES, type ContactListScope} from '../../database/repositories/contactLists';
import type {ServiceContext} from '../../services/context';
import {useDatabasePages, useDatabaseQuery} from '../useDatabaseQuery';
import {useRefetchOnForeground} from '../useRefetchOnForeground';

export type {ContactCardData};

interface ListFilter {
  listId?: string;
  searchQuery: string;
}

const CARD_TABLES = ['contacts', 'followUps', 'emailScores'];

function buildScope(context: ServiceContext): ContactListScope {
  return {userId: context.userId, now: context.adapters.clock.getTime()};
}

export function useContactCards(filter: ListFilter): UseInfiniteQueryResult<ContactCardData[]> {
  const query = useDatabasePages<ContactCardData, ContactCursor>({
    key: ['contactCards', filter],
    tables: filter.listId ? CONTACT_LIST_TABLES : CARD_TABLES,
    isPreviousDataKept: true,
    read: (context, cursor) =>
      readContactCardPage(context.database, {...buildScope(context), ...filter}, cursor),
  });
  useRefetchOnForeground(query, isTimeDependentList(filter.listId));
  return query;
}

/** The card of `contactId` or of its survivor. Null when the contact no longer exists. */
export function useContactCard(contactId: string): UseQueryResult<ContactCardData | null> {
  return useDatabaseQuery({
    key: ['contactCard', contactId],
    tables: CARD_TABLES,
    read: context => findContactCard(context.database, contactId),
  });
}

export function useContactSearch(filter: ListFilter): UseInfiniteQueryResult<Contact[]> {
  return useDatabasePages<Contact, ContactCursor>({
    key: ['contactSearch', filter],
    tables: filter.listId ? CONTACT_LIST_TABLES : ['contacts'],
    isPreviousDataKept: true,
    read: (context, cursor) =>
      readContactPage(context.database, {...buildScope(context), ...filter}, cursor),
  });
}

export function useContactChoices(filter: {
  searchQuery: string;
  preferredIndustry?: string | null;
}): UseInfiniteQueryResult<ContactChoice[]> {
  return useDatabasePages<ContactChoice, ContactCursor>({
    key: ['contactChoices', filter],
    tables: ['contacts', 'history'],
    isPreviousDataKept: true,
    read: (context, cursor) =>
      readContactChoicePage(context.database, {...buildScope(context), ...filter}, cursor),
  });
}
