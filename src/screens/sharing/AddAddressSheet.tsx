import {zodResolver} from '@hookform/resolvers/zod';
import {buildAddressFormSchema, type Channel, type Contact} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {Button, FormTextField, Sheet} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {composerStrings} from '../../constants/strings/sharing';
import {getShortName} from '../../hooks/sharing/getShortName';
import {useAddContactAddress} from '../../hooks/sharing/useShareMutations';
import {useRegionCode} from '../../hooks/useProfile';

interface AddAddressSheetProps {
  contact: Contact;
  channel: Channel;
  onAdded(address: string): void;
  onClose(): void;
}

export function AddAddressSheet({
  contact,
  channel,
  onAdded,
  onClose,
}: AddAddressSheetProps): ReactElement {
  const addAddress = useAddContactAddress();
  const form = useForm({
    resolver: zodResolver(buildAddressFormSchema(channel, useRegionCode())),
    defaultValues: {addressText: ''},
  });
  const submitForm = form.handleSubmit(({addressText}) =>
    addAddress.mutate(
      {contactId: contact.id, channel, addressText},
      {
        onSuccess(address) {
          onAdded(address);
          onClose();
        },
      },
    ),
  );

  return (
    <Sheet
      isVisible
      title={composerStrings.addAddress[channel]}
      subtitle={composerStrings.formatAddressSaved(getShortName(contact))}
      isDirty={form.formState.isDirty}
      footer={
        <Button label={commonStrings.save} isBusy={addAddress.isPending} onPress={submitForm} />
      }
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="addressText"
        label={composerStrings.addressLabel[channel]}
        keyboardType={channel === 'sms' ? 'phone-pad' : 'email-address'}
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
