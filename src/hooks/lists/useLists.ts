import {isSystemListId} from '@pitchfolio/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {listStrings} from '../../constants/strings/lists';
import {isTimeDependentList, SYSTEM_LISTS} from '../../constants/systemLists';
import {findDocument} from '../../database/documents';
import {CONTACT_LIST_TABLES, countListContacts} from '../../database/repositories/contactLists';
import {
  findListHeader,
  findListIdsOfContact,
  listCustomLists,
  type ListHeader,
  type ListSummary,
} from '../../database/repositories/lists';
import {useDatabaseQuery} from '../useDatabaseQuery';
import {useRefetchOnForeground} from '../useRefetchOnForeground';

export type {ListHeader, ListSummary};

/** The user's own lists and those that other members share. */
export function useCustomLists(): UseQueryResult<ListSummary[]> {
  return useDatabaseQuery({
    key: ['customLists'],
    tables: ['lists', 'contacts'],
    read: context => listCustomLists(context.database),
  });
}

export function useCustomList(listId: string): UseQueryResult<ListHeader | null> {
  return useDatabaseQuery({
    key: ['customList', listId],
    tables: ['lists'],
    read: context => findListHeader(context.database, listId),
  });
}

export function useListMemberIds(listId: string, isEnabled: boolean): UseQueryResult<string[]> {
  return useDatabaseQuery({
    key: ['listMemberIds', listId],
    tables: ['lists'],
    isEnabled,
    read: async ({database}) => (await findDocument(database, 'lists', listId))?.memberIds ?? [],
  });
}

/** The name of a system list, a custom list or all contacts. Null when the list no longer exists. */
export function useListName(listId?: string): UseQueryResult<string | null> {
  return useDatabaseQuery({
    key: ['listName', listId],
    tables: ['lists'],
    isPreviousDataKept: true,
    async read(context) {
      if (listId === undefined) {
        return listStrings.allContacts;
      }
      return isSystemListId(listId)
        ? SYSTEM_LISTS[listId].name
        : ((await findListHeader(context.database, listId))?.name ?? null);
    },
  });
}

export function useListContactCount(listId?: string): UseQueryResult<number> {
  const query = useDatabaseQuery({
    key: ['listContactCount', listId],
    tables: CONTACT_LIST_TABLES,
    read: ({database, userId, adapters}) =>
      countListContacts(database, {listId, userId, now: adapters.clock.getTime()}),
  });
  useRefetchOnForeground(query, isTimeDependentList(listId));
  return query;
}

export function useListIdsOfContact(contactId: string): UseQueryResult<string[]> {
  return useDatabaseQuery({
    key: ['listIdsOfContact', contactId],
    tables: ['lists'],
    read: context => findListIdsOfContact(context.database, contactId),
  });
}
