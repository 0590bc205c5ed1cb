import {getDisplayName} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Button, Screen, TabStrip, TopBar, type IconAction} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {cardStrings, contactFormStrings} from '../../constants/strings/contacts';
import {useContactActions, type ContactDetailTab} from '../../hooks/contacts/useContactActions';
import type {ContactCardData} from '../../hooks/contacts/useContactCards';
import {useContactForm} from '../../hooks/contacts/useContactForm';
import {useDeleteContact, useSaveContactEdit} from '../../hooks/contacts/useContactMutations';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useProfile} from '../../hooks/useProfile';
import {confirmDeletion} from '../../store/confirmations';
import {showToast} from '../../store/toasts';
import {ContactAssignmentSwitch} from '../company/ContactAssignmentSwitch';
import {ContactListsField} from '../lists/ContactListsField';
import {ContactHistoryTab} from '../recents/ContactHistoryTab';
import {ContactActionsTab} from '../tasks/ContactActionsTab';
import {ContactFollowUpsTab} from '../tasks/ContactFollowUpsTab';
import {ContactNotesTab} from '../tasks/ContactNotesTab';
import {CompanyContactDetails} from './CompanyContactDetails';
import {ContactFields} from './ContactFields';
import {ContactMoreSheet} from './ContactMoreSheet';

const TABS: ContactDetailTab[] = ['details', 'history', 'notes', 'actions', 'followUps'];
const TAB_OPTIONS = TABS.map(value => ({value, label: contactFormStrings.tabs[value]}));

interface ContactDetailProps {
  card: ContactCardData;
  tab: ContactDetailTab;
  onTabChange(tab: ContactDetailTab): void;
}

/** A loaded contact. The form's state lives here, so unsaved edits survive a change of tab. */
export function ContactDetail({card, tab, onTabChange}: ContactDetailProps): ReactElement {
  const {contact} = card;
  const name = getDisplayName(contact);
  const navigation = useNavigation();
  const actions = useContactActions();
  const isOwn = useProfile().id === contact.ownerId;
  const isEditing = isOwn && tab === 'details';
  const [isMoreVisible, setIsMoreVisible] = useState(false);
  const {form, isDirty, submitForm, markSaved} = useContactForm(contact);
  const disableGuard = useDiscardGuard(isDirty);
  const saving = useSaveContactEdit(contact.id);
  const deletion = useDeleteContact(() => {
    showToast({tone: 'success', message: contactFormStrings.formatDeleted(name)});
    disableGuard();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  function saveContact(): Promise<void> {
    return submitForm(edit =>
      saving.mutate(edit, {
        onSuccess() {
          markSaved(edit.after);
          showToast({tone: 'success', message: contactFormStrings.saved});
        },
      }),
    );
  }

  async function deleteContact(): Promise<void> {
    const isConfirmed = await confirmDeletion(
      contactFormStrings.formatDeleteTitle(name),
      contactFormStrings.deleteMessage,
    );
    if (isConfirmed) {
      deletion.mutate(contact.id);
    }
  }

  const topBarActions: IconAction[] = [
    {
      icon: 'phone-outline',
      label: contactFormStrings.showChannels,
      onPress: () => setIsMoreVisible(true),
    },
    {
      icon: 'send-outline',
      label: cardStrings.formatShareLabel(name),
      onPress: () => actions.openComposer(contact.id),
    },
  ];
  if (isOwn) {
    topBarActions.push({
      icon: 'trash-can-outline',
      label: contactFormStrings.deleteContact,
      isDisabled: deletion.isPending,
      onPress: deleteContact,
    });
  }

  return (
    <Screen
      topBar={<TopBar title={name} actions={topBarActions} />}
      strips={<TabStrip options={TAB_OPTIONS} value={tab} onChange={onTabChange} />}
      isScrollable={tab === 'details'}
      footer={
        isEditing && (
          <Button
            label={commonStrings.save}
            isDisabled={!isDirty}
            isBusy={saving.isPending}
            onPress={saveContact}
          />
        )
      }>
      {isEditing && (
        <>
          <ContactFields form={form} />
          <ContactAssignmentSwitch contact={contact} />
          <ContactListsField contactId={contact.id} />
        </>
      )}
      {tab === 'details' && !isOwn && <CompanyContactDetails contact={contact} />}
      {tab === 'history' && <ContactHistoryTab contactId={contact.id} />}
      {tab === 'notes' && <ContactNotesTab contactId={contact.id} />}
      {tab === 'actions' && <ContactActionsTab contactId={contact.id} />}
      {tab === 'followUps' && <ContactFollowUpsTab contactId={contact.id} />}
      {isMoreVisible && (
        <ContactMoreSheet
          card={card}
          actions={actions}
          isContactPage
          onOpenDetail={() => onTabChange('details')}
          onClose={() => setIsMoreVisible(false)}
        />
      )}
    </Screen>
  );
}
