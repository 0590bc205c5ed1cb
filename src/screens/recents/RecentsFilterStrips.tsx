import type {HistoryType} from '@pitchfolio/domain';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  ActionSheet,
  OptionSheet,
  SearchStrip,
  SelectorStrip,
  type SheetOption,
} from '../../components';
import {ContactPickerSheet} from '../../components/ContactPickerSheet';
import {HISTORY_TYPES} from '../../constants/historyTypes';
import {historyStrings} from '../../constants/strings/history';
import {useContactName} from '../../hooks/contacts/useSurvivingContact';
import type {HistoryFilter} from '../../hooks/history/useHistory';

const TYPE_OPTIONS: SheetOption<HistoryType | null>[] = [
  {value: null, label: historyStrings.allTypes, icon: 'history'},
  ...Object.entries(HISTORY_TYPES).map(([type, {icon, pluralLabel}]) => ({
    value: type as HistoryType,
    label: pluralLabel,
    icon,
  })),
];

type SheetName = 'type' | 'contactOptions' | 'contact';

interface RecentsFilterStripsProps {
  filter: HistoryFilter;
  onChange(filter: HistoryFilter): void;
}

/** The search field and the type and contact selectors, with their sheets. */
export function RecentsFilterStrips({filter, onChange}: RecentsFilterStripsProps): ReactElement {
  const {searchQuery = '', type, contactId} = filter;
  const contactName = useContactName(contactId);
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);

  function closeSheet(): void {
    setVisibleSheet(null);
  }

  return (
    <>
      <SearchStrip
        value={searchQuery}
        placeholder={historyStrings.searchPlaceholder}
        onChangeText={text => onChange({...filter, searchQuery: text})}
      />
      <View style={styles.selectors}>
        <View style={styles.selector}>
          <SelectorStrip
            icon="filter-variant"
            label={type ? HISTORY_TYPES[type].pluralLabel : historyStrings.allTypes}
            onPress={() => setVisibleSheet('type')}
          />
        </View>
        <View style={styles.selector}>
          <SelectorStrip
            icon="account-outline"
            label={contactName ?? historyStrings.allContacts}
            onPress={() => setVisibleSheet(contactId ? 'contactOptions' : 'contact')}
          />
        </View>
      </View>
      <OptionSheet<HistoryType | null>
        isVisible={visibleSheet === 'type'}
        title={historyStrings.typeFilterTitle}
        options={TYPE_OPTIONS}
        value={type ?? null}
        onSelect={value => onChange({...filter, type: value ?? undefined})}
        onClose={closeSheet}
      />
      <ActionSheet
        isVisible={visibleSheet === 'contactOptions'}
        title={historyStrings.contactFilterTitle}
        actions={[
          {
            icon: 'account-multiple-outline',
            label: historyStrings.allContacts,
            onPress: () => onChange({...filter, contactId: undefined}),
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
        onSelect={contact => onChange({...filter, contactId: contact.id})}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  selectors: {flexDirection: 'row'},
  selector: {flex: 1},
});
