import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionSheet, EmptyState, Screen, TopBar} from '../../components';
import {listStrings} from '../../constants/strings/lists';
import {spacing} from '../../constants/theme';
import {useDeleteList} from '../../hooks/lists/useListMutations';
import type {ListHeader} from '../../hooks/lists/useLists';
import {confirmDeletion} from '../../store/confirmations';
import {ListAssignmentSwitch} from '../company/ListAssignmentSwitch';
import {ContactCardList} from '../contacts/ContactCardList';
import {ExportContactsSheet} from '../files/ExportContactsSheet';
import {ListCountStrip} from './ListCountStrip';
import {ListMemberButtons} from './ListMemberButtons';
import {ListNameSheet} from './ListNameSheet';

export function OwnListScreen({list}: {list: ListHeader}): ReactElement {
  const navigation = useNavigation();
  const deletion = useDeleteList();
  const [visibleSheet, setVisibleSheet] = useState<'options' | 'rename' | 'export' | null>(null);

  function closeSheet(): void {
    setVisibleSheet(null);
  }

  async function deleteList(): Promise<void> {
    if (
      await confirmDeletion(listStrings.formatDeleteTitle(list.name), listStrings.deleteMessage)
    ) {
      deletion.mutate(list.id);
      navigation.goBack();
    }
  }

  return (
    <Screen
      topBar={
        <TopBar
          title={list.name}
          actions={[
            {
              icon: 'dots-vertical',
              label: listStrings.listOptions,
              onPress: () => setVisibleSheet('options'),
            },
          ]}
        />
      }
      strips={
        <ListCountStrip
          listId={list.id}
          icon="format-list-bulleted"
          description={listStrings.ownListDescription}
        />
      }
      isScrollable={false}>
      <ContactCardList
        listId={list.id}
        header={
          <View style={styles.header}>
            <ListMemberButtons list={list} />
            <ListAssignmentSwitch list={list} />
          </View>
        }
        empty={
          <EmptyState
            icon="account-multiple-plus-outline"
            title={listStrings.noMembersTitle}
            message={listStrings.noOwnMembersMessage}
          />
        }
      />
      <ActionSheet
        isVisible={visibleSheet === 'options'}
        title={list.name}
        actions={[
          {
            icon: 'pencil-outline',
            label: listStrings.renameList,
            onPress: () => setVisibleSheet('rename'),
          },
          {
            icon: 'export-variant',
            label: listStrings.exportList,
            onPress: () => setVisibleSheet('export'),
          },
          {
            icon: 'trash-can-outline',
            label: listStrings.deleteList,
            isDestructive: true,
            onPress: deleteList,
          },
        ]}
        onClose={closeSheet}
      />
      {visibleSheet === 'rename' && <ListNameSheet list={list} onClose={closeSheet} />}
      <ExportContactsSheet
        isVisible={visibleSheet === 'export'}
        listId={list.id}
        onClose={closeSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md},
});
