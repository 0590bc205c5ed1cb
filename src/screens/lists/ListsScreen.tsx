import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {EmptyState, QueryState, Row, Screen, SectionTitle, TabTopBar} from '../../components';
import {listStrings} from '../../constants/strings/lists';
import {SYSTEM_LISTS} from '../../constants/systemLists';
import {type ListSummary, useCustomLists} from '../../hooks/lists/useLists';
import {useSystemListIds} from '../../hooks/lists/useSystemListIds';
import {useProfile} from '../../hooks/useProfile';
import {CustomListRow} from './CustomListRow';
import {ListCountBadge} from './ListCountBadge';
import {ListNameSheet} from './ListNameSheet';

interface CustomListSectionsProps {
  lists: ListSummary[];
  onCreate(): void;
}

function CustomListSections({lists, onCreate}: CustomListSectionsProps): ReactElement {
  const profile = useProfile();
  const ownLists = lists.filter(list => list.ownerId === profile.id);
  const companyLists = lists.filter(list => list.ownerId !== profile.id);
  return (
    <>
      <SectionTitle
        icon="account-outline"
        title={listStrings.ownLists}
        count={ownLists.length}
        link={{label: listStrings.newList, icon: 'plus', onPress: onCreate}}
      />
      {ownLists.map(list => (
        <CustomListRow key={list.id} list={list} />
      ))}
      {ownLists.length === 0 && (
        <EmptyState
          icon="playlist-plus"
          title={listStrings.noListsTitle}
          message={listStrings.noListsMessage}
        />
      )}
      {companyLists.length > 0 && (
        <SectionTitle
          icon="office-building-outline"
          title={listStrings.companyLists}
          count={companyLists.length}
        />
      )}
      {companyLists.map(list => (
        <CustomListRow key={list.id} list={list} />
      ))}
    </>
  );
}

export function ListsScreen(): ReactElement {
  const navigation = useNavigation();
  const systemListIds = useSystemListIds();
  const customLists = useCustomLists();
  const [isCreating, setIsCreating] = useState(false);

  function openList(listId: string): void {
    navigation.navigate('ListDetail', {listId});
  }

  return (
    <Screen topBar={<TabTopBar title={listStrings.title} />} isPadded={false}>
      <SectionTitle icon="auto-fix" title={listStrings.systemLists} />
      {systemListIds.map(listId => (
        <Row
          key={listId}
          icon={SYSTEM_LISTS[listId].icon}
          title={SYSTEM_LISTS[listId].name}
          subtitle={SYSTEM_LISTS[listId].description}
          numberOfLines={2}
          trailing={<ListCountBadge listId={listId} />}
          hasChevron
          onPress={() => openList(listId)}
        />
      ))}
      <QueryState query={customLists}>
        {lists => <CustomListSections lists={lists} onCreate={() => setIsCreating(true)} />}
      </QueryState>
      {isCreating && (
        <ListNameSheet onSaved={list => openList(list.id)} onClose={() => setIsCreating(false)} />
      )}
    </Screen>
  );
}
