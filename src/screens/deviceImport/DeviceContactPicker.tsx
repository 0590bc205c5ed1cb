import {getSearchTerms} from '@pitchfolio/domain';
import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useDeferredValue, useMemo, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {
  Avatar,
  Badge,
  Button,
  CheckMark,
  EmptyState,
  QueryState,
  Row,
  Screen,
  SearchStrip,
  SectionTitle,
  TopBar,
} from '../../components';
import {deviceImportStrings as strings} from '../../constants/strings/deviceImport';
import {spacing} from '../../constants/theme';
import {
  type DeviceContactOption,
  useDeviceContactOptions,
} from '../../hooks/deviceContacts/useDeviceContacts';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {DeviceContactsBanner} from './DeviceContactsBanner';
import {EmptyAddressBook} from './EmptyAddressBook';

interface DeviceContactPickerProps {
  onImport(recordIds: ReadonlySet<string>): void;
}

export function DeviceContactPicker({onImport}: DeviceContactPickerProps): ReactElement {
  const query = useDeviceContactOptions();
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  useDiscardGuard(selectedIds.size > 0);

  const deferredSearchText = useDeferredValue(searchText);
  const options = useMemo(() => {
    const terms = getSearchTerms(deferredSearchText);
    return (query.data ?? []).filter(option =>
      terms.every(term => option.searchText.includes(term)),
    );
  }, [query.data, deferredSearchText]);

  function toggleRecord(recordId: string): void {
    setSelectedIds(previousIds => {
      const nextIds = new Set(previousIds);
      return nextIds.delete(recordId) ? nextIds : nextIds.add(recordId);
    });
  }

  function renderOption({
    recordId,
    name,
    description,
    isImported,
  }: DeviceContactOption): ReactElement {
    const rowProps = {title: name, subtitle: description, leading: <Avatar name={name} />};
    const isChecked = selectedIds.has(recordId);
    return isImported ? (
      <Row {...rowProps} trailing={<Badge label={strings.alreadyImported} tone="success" />} />
    ) : (
      <Row
        {...rowProps}
        role="checkbox"
        isChecked={isChecked}
        trailing={<CheckMark isChecked={isChecked} />}
        onPress={() => toggleRecord(recordId)}
      />
    );
  }

  const clearLink = {label: strings.clearSelection, onPress: () => setSelectedIds(new Set())};
  return (
    <Screen
      topBar={<TopBar title={strings.chooseContacts} />}
      strips={
        <SearchStrip
          value={searchText}
          placeholder={strings.searchPlaceholder}
          onChangeText={setSearchText}
        />
      }
      footer={
        <Button
          label={strings.formatImportSelection(selectedIds.size)}
          isDisabled={selectedIds.size === 0}
          onPress={() => onImport(selectedIds)}
        />
      }
      isScrollable={false}>
      <FlashList
        key={deferredSearchText}
        data={options}
        extraData={selectedIds}
        keyExtractor={option => option.recordId}
        renderItem={({item}) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        ListHeaderComponent={
          <>
            <DeviceContactsBanner style={styles.banner} />
            {options.length > 0 && (
              <SectionTitle
                icon="cellphone"
                title={strings.selectionTitle}
                count={options.length}
                link={selectedIds.size > 0 ? clearLink : undefined}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <QueryState query={query} empty={<EmptyAddressBook />}>
            {() => (
              <EmptyState
                icon="magnify"
                title={strings.noMatchTitle}
                message={strings.noMatchMessage}
              />
            )}
          </QueryState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginTop: spacing.md},
});
