import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Chip, ChipRow, SectionTitle} from '../../components';
import {listStrings} from '../../constants/strings/lists';
import {useAddListMembers, useRemoveListMembers} from '../../hooks/lists/useListMutations';
import {useCustomLists, useListIdsOfContact} from '../../hooks/lists/useLists';
import {useProfile} from '../../hooks/useProfile';
import {ListNameSheet} from './ListNameSheet';

/** A chip for each of the user's lists. A tap adds or removes the contact at once. */
export function ContactListsField({contactId}: {contactId: string}): ReactElement {
  const profile = useProfile();
  const ownLists = (useCustomLists().data ?? []).filter(list => list.ownerId === profile.id);
  const memberListIds = useListIdsOfContact(contactId).data ?? [];
  const addMembers = useAddListMembers();
  const removeMembers = useRemoveListMembers();
  const [isCreating, setIsCreating] = useState(false);
  const contactIds = [contactId];

  return (
    <View>
      <SectionTitle
        isPadded={false}
        icon="format-list-bulleted"
        title={listStrings.title}
        link={{label: listStrings.newList, icon: 'plus', onPress: () => setIsCreating(true)}}
      />
      <ChipRow>
        {ownLists.map(list => {
          const isMember = memberListIds.includes(list.id);
          return (
            <Chip
              key={list.id}
              label={list.name}
              icon={isMember ? 'check' : undefined}
              isSelected={isMember}
              onPress={() => (isMember ? removeMembers : addMembers).mutate({list, contactIds})}
            />
          );
        })}
      </ChipRow>
      {isCreating && (
        <ListNameSheet
          onSaved={list => addMembers.mutate({list, contactIds})}
          onClose={() => setIsCreating(false)}
        />
      )}
    </View>
  );
}
