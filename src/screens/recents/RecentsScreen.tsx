import {type Contact, getDisplayName, type HistoryType} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  ActionSheet,
  EmptyState,
  OptionSheet,
  Screen,
  SearchStrip,
  SelectorStrip,
  type SheetOption,
  TabTopBar,
  TopBar,
} from '../../components';
import {ContactPickerSheet} from '../../components/ContactPickerSheet';
import {HISTORY_TYPES} from '../../constants/historyTypes';
import {historyStrings} from '../../constants/strings/history';
import {useHistorySelection} from '../../hooks/history/useHistorySelection';
import {HistoryList} from './HistoryList';
import {SelectionButtons} from './SelectionButtons';

const TYPE_OPTIONS: SheetOption<HistoryType | null>[] = [
  {value: null, label: historyStrings.allTypes, icon: 'history'},
  ...Object.entries(HISTORY_TYPES).map(([type, {icon, pluralLabel}]) => ({
    value: type as HistoryType,
    label: pluralLabel,
    icon,
  })),
];

export function RecentsScreen(): ReactElement {
  const navigation = useNavigation();
  const selection = useHistorySelection();
  const [searchQuery, setSearchQuery] = useState('');
  const [type, setType] = useState<HistoryType | null>(null);
  const [contact, setContact] = useState<Contact | null>(null);
  const [visibleSheet, setVisibleSheet] = useState<'type' | 'contactOptions' | 'contact' | null>(
    null,
  );
  const {selectedIds} = selection;

  function closeSheet(): void {
    setVisibleSheet(null);
  }

  function clearFilters(): void {
    setSearchQuery('');
    setType(null);
    setContact(null);
  }

  const topBar = selectedIds ? (
    <TopBar
      title={historyStrings.formatSelectedCount(selectedIds.length)}
      leadingAction={{
        icon: 'close',
        label: historyStrings.cancelSelection,
        onPress: selection.cancel,
      }}
    />
  ) : (
    <TabTopBar
      title={historyStrings.title}
      actions={[
        {
          icon: 'checkbox-multiple-outline',
          label: historyStrings.selectItems,
          onPress: selection.start,
        },
      ]}
    />
  );

  const strips = (
    <>
      <SearchStrip
        value={searchQuery}
        placeholder={historyStrings.searchPlaceholder}
        onChangeText={setSearchQuery}
      />
      <View style={styles.filters}>
        <View style={styles.filter}>
          <SelectorStrip
            icon="filter-variant"
            label={type ? HISTORY_TYPES[type].pluralLabel : historyStrings.allTypes}
            onPress={() => setVisibleSheet('type')}
          />
        </View>
        <View style={styles.filter}>
          <SelectorStrip
            icon="account-outline"
            label={contact ? getDisplayName(contact) : historyStrings.allContacts}
            onPress={() => setVisibleSheet(contact ? 'contactOptions' : 'contact')}
          />
        </View>
      </View>
    </>
  );

  const empty =
    searchQuery || type || contact ? (
      <EmptyState
        icon="magnify"
        title={historyStrings.noMatchTitle}
        message={historyStrings.noMatchMessage}
        secondaryAction={{label: historyStrings.clearFilters, onPress: clearFilters}}
      />
    ) : (
      <EmptyState
        icon="history"
        title={historyStrings.emptyTitle}
        message={historyStrings.emptyMessage}
        action={{
          label: historyStrings.openContacts,
          onPress: () => navigation.navigate('Tabs', {screen: 'Contacts'}),
        }}
      />
    );

  return (
    <Screen
      topBar={topBar}
      strips={strips}
      footer={selectedIds && <SelectionButtons selection={selection} />}
      isScrollable={false}>
      <HistoryList
        filter={{searchQuery, type: type ?? undefined, contactId: contact?.id}}
        selection={selection}
        empty={empty}
      />
      <OptionSheet<HistoryType | null>
        isVisible={visibleSheet === 'type'}
        title={historyStrings.typeFilterTitle}
        options={TYPE_OPTIONS}
        value={type}
        onSelect={setType}
        onClose={closeSheet}
      />
      <ActionSheet
        isVisible={visibleSheet === 'contactOptions'}
        title={historyStrings.contactFilterTitle}
        actions={[
          {
            icon: 'account-multiple-outline',
            label: historyStrings.allContacts,
            onPress: () => setContact(null),
          },
          {
            icon: 'account-search-outline',
            label: historyStrings.anotherContact,
            onPress: () => setVisibleSheet('contact'),
          },
        ]}
        onClose={closeSheet}
      />
      <ContactPickerSheet
        isVisible={visibleSheet === 'contact'}
        title={historyStrings.contactFilterTitle}
        onSelect={setContact}
        onClose={closeSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {flexDirection: 'row'},
  filter: {flex: 1},
});
