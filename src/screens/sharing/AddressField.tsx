import {
  type ContactPhone,
  formatDetailLabel,
  formatPhoneNumber,
  type RankedEmail,
} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {Badge, Button, OptionSheet, SelectField, type SheetOption} from '../../components';
import {cardStrings} from '../../constants/strings/contacts';
import {composerStrings} from '../../constants/strings/sharing';
import type {ComposerData} from '../../hooks/sharing/useComposerData';
import type {SendForm} from '../../hooks/sharing/useSendForm';
import type {DraftControl} from '../../hooks/sharing/useShareDraft';
import {useProfile, useRegionCode} from '../../hooks/useProfile';
import {joinParts} from '../../utils/formatText';
import {EmailBadge} from '../contacts/EmailBadge';
import {AddAddressSheet} from './AddAddressSheet';

interface AddressFieldProps {
  data: ComposerData;
  draft: DraftControl;
  form: SendForm;
}

function buildPhoneOption(phone: ContactPhone, regionCode: string): SheetOption<string> {
  return {
    value: phone.e164 ?? phone.rawText,
    label: formatPhoneNumber(phone, regionCode),
    description: formatDetailLabel(phone.label),
    trailing: !phone.e164 && <Badge tone="warning" label={cardStrings.invalidPhone} />,
    isDisabled: !phone.e164,
  };
}

function buildEmailOption(email: RankedEmail): SheetOption<string> {
  return {
    value: email.address,
    label: email.address,
    description: joinParts(formatDetailLabel(email.label), cardStrings.formatScore(email.score)),
    trailing: <EmailBadge email={email} />,
    isDisabled: !email.isValid,
  };
}

// A contact can have one address under two labels.
function removeRepeatedOptions(options: SheetOption<string>[]): SheetOption<string>[] {
  return options.filter(option => options.find(({value}) => value === option.value) === option);
}

/** The "To" field, with the sheets that choose an address and add one. */
export function AddressField({data, draft, form}: AddressFieldProps): ReactElement {
  const {contact, addresses} = data;
  const {channel} = draft;
  const regionCode = useRegionCode();
  const canAdd = contact.ownerId === useProfile().id;

  const options = removeRepeatedOptions(
    channel === 'sms'
      ? addresses.phones.map(phone => buildPhoneOption(phone, regionCode))
      : addresses.emails.map(buildEmailOption),
  );
  const selectedOption = options.find(option => option.value === draft.address);
  const hasOptions = options.length > 0;
  const emptyLabel = canAdd ? composerStrings.addAddress : composerStrings.noAddress;
  const isAdding = form.openSheet === 'addAddress' || (form.openSheet === 'address' && !hasOptions);
  const closeSheet = (): void => form.setOpenSheet(null);

  return (
    <>
      <SelectField
        label={composerStrings.to}
        isLabelHidden
        prefix={composerStrings.to}
        value={selectedOption?.label ?? ''}
        placeholder={(hasOptions ? composerStrings.chooseAddress : emptyLabel)[channel]}
        trailing={selectedOption?.trailing}
        isDisabled={!hasOptions && !canAdd}
        error={hasOptions || canAdd ? form.errors.address : composerStrings.companyAddressHelp}
        onPress={() => form.setOpenSheet('address')}
      />
      <OptionSheet
        isVisible={form.openSheet === 'address' && hasOptions}
        title={composerStrings.sendTo}
        options={options}
        value={selectedOption?.value}
        footer={
          canAdd && (
            <Button
              variant="tonal"
              icon="plus"
              label={composerStrings.addAddress[channel]}
              onPress={() => form.setOpenSheet('addAddress')}
            />
          )
        }
        onSelect={draft.chooseAddress}
        onClose={closeSheet}
      />
      {isAdding && canAdd && (
        <AddAddressSheet
          contact={contact}
          channel={channel}
          onAdded={draft.chooseAddress}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
