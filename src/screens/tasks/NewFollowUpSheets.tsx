import {type ReactElement, useState} from 'react';
import {ContactPickerSheet} from '../../components/ContactPickerSheet';
import {followUpStrings} from '../../constants/strings/tasks';
import {FollowUpSheet} from './FollowUpSheet';

interface NewFollowUpSheetsProps {
  isPickerVisible: boolean;
  onPickerClose(): void;
}

/** Asks for a contact, and then for the follow-up with that contact. */
export function NewFollowUpSheets({
  isPickerVisible,
  onPickerClose,
}: NewFollowUpSheetsProps): ReactElement {
  const [contactId, setContactId] = useState<string | null>(null);
  return (
    <>
      <ContactPickerSheet
        isVisible={isPickerVisible}
        title={followUpStrings.pickContactTitle}
        onSelect={contact => setContactId(contact.id)}
        onClose={onPickerClose}
      />
      {contactId ? (
        <FollowUpSheet contactId={contactId} onClose={() => setContactId(null)} />
      ) : null}
    </>
  );
}
