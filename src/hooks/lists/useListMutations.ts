import type {List} from '@pitchfolio/domain';
import type {UseMutationResult} from '@tanstack/react-query';
import {listStrings} from '../../constants/strings/lists';
import {addListMembers, removeListMembers} from '../../services/lists/listMembers';
import {createList, deleteList, renameList} from '../../services/lists/lists';
import {requestConfirmation} from '../../store/confirmations';
import {useServiceMutation} from '../useServiceMutation';

interface MemberChange {
  list: Pick<List, 'id' | 'companyId'>;
  contactIds: string[];
}

/** Renames the list with `listId` or, without one, creates a list. */
export function useSaveListName(listId?: string): UseMutationResult<List, Error, string> {
  return useServiceMutation(
    (context, name: string) =>
      listId ? renameList(context, listId, name) : createList(context, name),
    {isErrorInline: true},
  );
}

export function useDeleteList(): UseMutationResult<void, Error, string> {
  return useServiceMutation(deleteList);
}

/** Asks first when the list is assigned to the company. The result is false if the user declines. */
export function useAddListMembers(): UseMutationResult<boolean, Error, MemberChange> {
  return useServiceMutation(async (context, {list, contactIds}: MemberChange) => {
    const isConfirmed =
      list.companyId === null ||
      (await requestConfirmation({
        title: listStrings.formatShareTitle(contactIds.length),
        message: listStrings.shareMessage,
        confirmLabel: listStrings.shareConfirmLabel,
      }));
    if (isConfirmed) {
      await addListMembers(context, list.id, contactIds);
    }
    return isConfirmed;
  });
}

export function useRemoveListMembers(): UseMutationResult<void, Error, MemberChange> {
  return useServiceMutation((context, {list, contactIds}: MemberChange) =>
    removeListMembers(context, list.id, contactIds),
  );
}
