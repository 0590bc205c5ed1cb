import {isSystemListId} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {EmptyState, RecordFallbackScreen, Screen, TopBar} from '../../components';
import {listStrings} from '../../constants/strings/lists';
import {type ListDescription, SYSTEM_LISTS} from '../../constants/systemLists';
import {useMemberName} from '../../hooks/company/useCompany';
import {useCustomList} from '../../hooks/lists/useLists';
import {useProfile} from '../../hooks/useProfile';
import type {StackScreenProps} from '../../navigation/types';
import {ContactCardList} from '../contacts/ContactCardList';
import {ListCountStrip} from './ListCountStrip';
import {OwnListScreen} from './OwnListScreen';

function ReadOnlyListScreen({
  listId,
  icon,
  name,
  description,
  emptyMessage,
}: ListDescription & {listId: string}): ReactElement {
  return (
    <Screen
      topBar={<TopBar title={name} />}
      strips={<ListCountStrip listId={listId} icon={icon} description={description} />}
      isScrollable={false}>
      <ContactCardList
        listId={listId}
        empty={<EmptyState icon={icon} title={listStrings.noMembersTitle} message={emptyMessage} />}
      />
    </Screen>
  );
}

function CustomListScreen({listId}: {listId: string}): ReactElement {
  const profile = useProfile();
  const query = useCustomList(listId);
  const list = query.data;
  const ownerName = useMemberName(list?.ownerId ?? profile.id);

  if (!list) {
    return (
      <RecordFallbackScreen
        title={listStrings.title}
        query={query}
        missingIcon="playlist-remove"
        missingTitle={listStrings.missingTitle}
        missingMessage={listStrings.missingMessage}
      />
    );
  }
  if (list.ownerId === profile.id) {
    return <OwnListScreen list={list} />;
  }
  return (
    <ReadOnlyListScreen
      listId={listId}
      icon="office-building-outline"
      name={list.name}
      description={listStrings.formatOwner(ownerName)}
      emptyMessage={listStrings.noSharedMembersMessage}
    />
  );
}

export function ListDetailScreen({route}: StackScreenProps<'ListDetail'>): ReactElement {
  const {listId} = route.params;
  return isSystemListId(listId) ? (
    <ReadOnlyListScreen listId={listId} {...SYSTEM_LISTS[listId]} />
  ) : (
    <CustomListScreen listId={listId} />
  );
}
