import {useMemo, useState, type ReactElement} from 'react';
import {contactStrings, pickerStrings} from '../constants/strings/contacts';
import {useContactSearch} from '../hooks/contacts/useContactCards';
import {useProfile} from '../hooks/useProfile';
import {Badge} from './Badge';
import {Button} from './Button';
import {CheckMark} from './Checkbox';
import {ContactRow} from './ContactRow';
import {NoContactsState} from './NoContactsState';
import {PagedList} from './PagedList';
import {SearchStrip} from './SearchStrip';
import {Sheet} from './Sheet';

interface ContactMultiPickerSheetProps {
  isVisible: boolean;
  title: string;
  confirmLabel: string;
  /** Offers only the members of this list. */
  listId?: string;
  /** Shown as already added, and not selectable. */
  excludedIds?: string[];
  /** The parent closes the sheet, so that a failed or cancelled request keeps the selection. */
  onConfirm(contactIds: string[]): unknown;
  onClose(): void;
}

/** Selects several of the user's own contacts. */
export function ContactMultiPickerSheet(props: ContactMultiPickerSheetProps): ReactElement | null {
  return props.isVisible ? <ContactSelectionSheet {...props} /> : null;
}

function ContactSelectionSheet({
  confirmLabel,
  listId,
  excludedIds,
  onConfirm,
  ...sheetProps
}: ContactMultiPickerSheetProps): ReactElement {
  const [searchQuery, setSearchQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const excludedIdSet = useMemo(() => new Set(excludedIds), [excludedIds]);
  const contacts = useContactSearch({listId, searchQuery});
  const userId = useProfile().id;

  function toggleContact(contactId: string): void {
    setSelectedIds(ids =>
      ids.includes(contactId) ? ids.filter(id => id !== contactId) : [...ids, contactId],
    );
  }

  return (
    <Sheet
      {...sheetProps}
      isScrollable={false}
      isDirty={selectedIds.length > 0}
      subtitle={pickerStrings.formatSelectedCount(selectedIds.length)}
      footer={
        <Button
          label={confirmLabel}
          isDisabled={selectedIds.length === 0}
          onPress={() => onConfirm(selectedIds)}
        />
      }>
      <SearchStrip
        value={searchQuery}
        placeholder={contactStrings.searchPlaceholder}
        onChangeText={setSearchQuery}
      />
      <PagedList
        query={contacts}
        scrollResetKey={searchQuery}
        empty={<NoContactsState searchQuery={searchQuery} />}
        getKey={contact => contact.id}
        renderItem={contact => {
          const isOwn = contact.ownerId === userId;
          const isExcluded = excludedIdSet.has(contact.id);
          const isChecked = isExcluded || selectedIds.includes(contact.id);
          return (
            <ContactRow
              contact={contact}
              role="checkbox"
              isChecked={isChecked}
              isDisabled={isExcluded || !isOwn}
              trailing={
                isOwn ? <CheckMark isChecked={isChecked} /> : <Badge label={pickerStrings.notOwn} />
              }
              onPress={() => toggleContact(contact.id)}
            />
          );
        }}
      />
    </Sheet>
  );
}
