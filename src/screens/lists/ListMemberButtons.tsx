import {type ReactElement, useState} from 'react';
import {Button, ButtonRow} from '../../components';
import {ContactMultiPickerSheet} from '../../components/ContactMultiPickerSheet';
import {listStrings} from '../../constants/strings/lists';
import {useAddListMembers, useRemoveListMembers} from '../../hooks/lists/useListMutations';
import {type ListHeader, useListContactCount, useListMemberIds} from '../../hooks/lists/useLists';
import {showToast} from '../../store/toasts';

export function ListMemberButtons({list}: {list: ListHeader}): ReactElement {
  const [visibleSheet, setVisibleSheet] = useState<'add' | 'remove' | null>(null);
  const memberCount = useListContactCount(list.id).data;
  const memberIds = useListMemberIds(list.id, visibleSheet === 'add').data;
  const addition = useAddListMembers();
  const removal = useRemoveListMembers();

  function closeSheet(): void {
    setVisibleSheet(null);
  }

  function reportChange(message: string): void {
    closeSheet();
    showToast({tone: 'success', message});
  }

  function addMembers(contactIds: string[]): void {
    addition.mutate(
      {list, contactIds},
      {
        onSuccess: isAdded =>
          isAdded && reportChange(listStrings.formatMembersAdded(contactIds.length)),
      },
    );
  }

  function removeMembers(contactIds: string[]): void {
    removal.mutate(
      {list, contactIds},
      {onSuccess: () => reportChange(listStrings.formatMembersRemoved(contactIds.length))},
    );
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="tonal"
          isCompact
          icon="minus"
          label={listStrings.remove}
          isDisabled={memberCount === 0}
          onPress={() => setVisibleSheet('remove')}
        />
        <Button
          variant="accent"
          isCompact
          icon="plus"
          label={listStrings.add}
          onPress={() => setVisibleSheet('add')}
        />
      </ButtonRow>
      <ContactMultiPickerSheet
        isVisible={visibleSheet === 'add' && memberIds !== undefined}
        title={listStrings.addMembers}
        confirmLabel={listStrings.addToList}
        excludedIds={memberIds}
        onConfirm={addMembers}
        onClose={closeSheet}
      />
      <ContactMultiPickerSheet
        isVisible={visibleSheet === 'remove'}
        title={listStrings.removeMembers}
        confirmLabel={listStrings.removeFromList}
        listId={list.id}
        onConfirm={removeMembers}
        onClose={closeSheet}
      />
    </>
  );
}
