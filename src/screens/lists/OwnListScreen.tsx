import type {List} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionSheet, EmptyState, Screen, TopBar} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {listStrings} from '../../constants/strings/lists';
import {spacing} from '../../constants/theme';
import {useDeleteList} from '../../hooks/lists/useListMutations';
import {requestConfirmation} from '../../store/confirmations';
import {ListAssignmentSwitch} from '../company/ListAssignmentSwitch';
import {ContactCardList} from '../contacts/ContactCardList';
import {ExportContactsSheet} from '../files/ExportContactsSheet';
import {ListCountStrip} from './ListCountStrip';
import {ListMemberButtons} from './ListMemberButtons';
import {ListNameSheet} from './ListNameSheet';

export function OwnListScreen({list}: {list: List}): ReactElement {
  const navigation = useNavigation();
  const deletion = useDeleteList();
  const [visibleSheet, setVisibleSheet] = useState<'options' | 'rename' | 'export' | null>(null);

  function closeSheet(): void {
    setVisibleSheet(null);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: listStrings.formatDeleteTitle(list.name),
      message: listStrings.deleteMessage,
      confirmLabel: commonStrings.delete,
      isDestructive: true,
    });
    if (isConfirmed) {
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
            onPress: confirmDeletion,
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
  header: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md},
});
