import {EMPTY_CONTACT_DETAILS, getDisplayName} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {Button, ButtonRow, Screen, TopBar} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {contactFormStrings} from '../../constants/strings/contacts';
import {useContactForm} from '../../hooks/contacts/useContactForm';
import {useCreateContact} from '../../hooks/contacts/useContactMutations';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import type {StackScreenProps} from '../../navigation/types';
import {showToast} from '../../store/toasts';
import {ContactFields} from './ContactFields';

export function NewContactScreen({navigation}: StackScreenProps<'NewContact'>): ReactElement {
  const {form, isDirty, submitForm} = useContactForm(EMPTY_CONTACT_DETAILS);
  const disableGuard = useDiscardGuard(isDirty);
  const creation = useCreateContact();

  function saveContact(): Promise<void> {
    return submitForm(({after}) =>
      creation.mutate(after, {
        onSuccess(contact) {
          showToast({
            tone: 'success',
            message: contactFormStrings.formatAdded(getDisplayName(contact)),
            action: {
              label: contactFormStrings.openAdded,
              onPress: () => navigation.push('ContactDetail', {contactId: contact.id}),
            },
          });
          disableGuard();
          navigation.goBack();
        },
      }),
    );
  }

  return (
    <Screen
      topBar={<TopBar title={contactFormStrings.newTitle} />}
      footer={
        <ButtonRow>
          <Button variant="tonal" label={commonStrings.cancel} onPress={navigation.goBack} />
          <Button
            label={commonStrings.save}
            isBusy={creation.isPending || creation.isSuccess}
            onPress={saveContact}
          />
        </ButtonRow>
      }>
      <ContactFields form={form} />
    </Screen>
  );
}
