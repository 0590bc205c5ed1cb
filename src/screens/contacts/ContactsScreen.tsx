import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  ActionSheet,
  EmptyState,
  Screen,
  SearchStrip,
  SelectorStrip,
  TabTopBar,
} from '../../components';
import {contactStrings} from '../../constants/strings/contacts';
import {spacing} from '../../constants/theme';
import {useListContactCount, useListName} from '../../hooks/lists/useLists';
import {formatNumber, joinParts} from '../../utils/formatText';
import {DeviceContactsBanner} from '../deviceImport/DeviceContactsBanner';
import {ExportContactsSheet} from '../files/ExportContactsSheet';
import {ListFilterSheet} from '../lists/ListFilterSheet';
import {ContactCardList} from './ContactCardList';
import {ContactsToolbar} from './ContactsToolbar';

export function ContactsScreen(): ReactElement {
  const navigation = useNavigation();
  const [searchQuery, setSearchQuery] = useState('');
  const [listId, setListId] = useState<string>();
  const [visibleSheet, setVisibleSheet] = useState<'filter' | 'files' | 'export' | null>(null);
  const listName = useListName(listId);
  const contactCount = useListContactCount(listId).data;
  const filterLabel = joinParts(
    listName.data,
    contactCount !== undefined && formatNumber(contactCount),
  );

  // The selected list was deleted, or its owner stopped sharing it.
  if (listId !== undefined && listName.data === null && !listName.isPlaceholderData) {
    setListId(undefined);
  }

  function closeSheet(): void {
    setVisibleSheet(null);
  }

  function openFileImport(): void {
    navigation.navigate('ContactFileImport');
  }

  return (
    <Screen
      isScrollable={false}
      topBar={<TabTopBar title={contactStrings.title} />}
      strips={
        <>
          <SearchStrip
            value={searchQuery}
            placeholder={contactStrings.searchPlaceholder}
            onChangeText={setSearchQuery}
          />
          <SelectorStrip
            icon="filter-variant"
            label={filterLabel}
            accessibilityLabel={contactStrings.formatFilterLabel(filterLabel)}
            onPress={() => setVisibleSheet('filter')}
          />
        </>
      }>
      <ContactCardList
        listId={listId}
        searchQuery={searchQuery}
        header={
          searchQuery.trim() ? undefined : (
            <View style={styles.header}>
              <ContactsToolbar onShowFileActions={() => setVisibleSheet('files')} />
              <DeviceContactsBanner />
            </View>
          )
        }
        empty={
          listId ? (
            <EmptyState
              icon="filter-variant"
              title={contactStrings.emptyListTitle}
              message={contactStrings.emptyListMessage}
              secondaryAction={{label: contactStrings.showAll, onPress: () => setListId(undefined)}}
            />
          ) : (
            <EmptyState
              icon="card-account-details-outline"
              title={contactStrings.emptyTitle}
              message={contactStrings.emptyMessage}
              action={{
                label: contactStrings.addContact,
                icon: 'plus',
                onPress: () => navigation.navigate('NewContact'),
              }}
              secondaryAction={{
                label: contactStrings.importFromFile,
                icon: 'file-import-outline',
                onPress: openFileImport,
              }}
            />
          )
        }
      />
      <ListFilterSheet
        isVisible={visibleSheet === 'filter'}
        listId={listId}
        onSelect={setListId}
        onClose={closeSheet}
      />
      <ActionSheet
        isVisible={visibleSheet === 'files'}
        title={contactStrings.importAndExport}
        actions={[
          {
            icon: 'file-import-outline',
            label: contactStrings.importFromFile,
            description: contactStrings.importFromFileDescription,
            onPress: openFileImport,
          },
          {
            icon: 'file-export-outline',
            label: contactStrings.exportContacts,
            description: filterLabel,
            isDisabled: contactCount === 0,
            onPress: () => setVisibleSheet('export'),
          },
        ]}
        onClose={closeSheet}
      />
      <ExportContactsSheet
        isVisible={visibleSheet === 'export'}
        listId={listId}
        onClose={closeSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md},
});
