import {getDisplayName, type VcardRecipient} from '@pitchfolio/domain';
import {type ReactElement, useState} from 'react';
import {Button, CheckMark, EmptyState, Row, SearchStrip, Sheet} from '../../components';
import {PagedList} from '../../components/PagedList';
import {vcardStrings} from '../../constants/strings/vcard';
import {useVcardRecipients} from '../../hooks/vcard/useVcardRecipients';

interface RecipientsSheetProps {
  initialExcludedIds: string[];
  /** Dismissing the sheet also keeps the choices, so nobody who was unticked is emailed. */
  onClose(excludedIds: string[]): void;
}

/** Lets the user leave contacts out of a vCard run. Visible while mounted. */
export function RecipientsSheet({initialExcludedIds, onClose}: RecipientsSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const [excludedIds, setExcludedIds] = useState(initialExcludedIds);
  const recipientsQuery = useVcardRecipients(query);

  function renderRecipient({contact, address}: VcardRecipient): ReactElement {
    const isIncluded = !excludedIds.includes(contact.id);
    return (
      <Row
        role="checkbox"
        title={getDisplayName(contact)}
        subtitle={address}
        isChecked={isIncluded}
        leading={<CheckMark isChecked={isIncluded} />}
        onPress={() =>
          setExcludedIds(ids =>
            isIncluded ? [...ids, contact.id] : ids.filter(id => id !== contact.id),
          )
        }
      />
    );
  }

  return (
    <Sheet
      isVisible
      isScrollable={false}
      title={vcardStrings.leavePeopleOut}
      subtitle={vcardStrings.recipientsSubtitle}
      onClose={() => onClose(excludedIds)}
      footer={
        <Button
          label={vcardStrings.formatDone(excludedIds.length)}
          onPress={() => onClose(excludedIds)}
        />
      }>
      <SearchStrip
        value={query}
        placeholder={vcardStrings.searchRecipients}
        onChangeText={setQuery}
      />
      <PagedList
        query={recipientsQuery}
        getKey={recipient => recipient.contact.id}
        renderItem={renderRecipient}
        scrollResetKey={query}
        empty={
          <EmptyState
            icon="account-search-outline"
            title={vcardStrings.noMatchTitle}
            message={vcardStrings.noMatchMessage}
          />
        }
      />
    </Sheet>
  );
}
