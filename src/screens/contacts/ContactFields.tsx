import {
  type ContactFormValues,
  EMAIL_LABELS,
  isValidEmailAddress,
  MAX_EMAIL_COUNT,
  MAX_PHONE_COUNT,
  normalizePhoneNumber,
  PHONE_LABELS,
} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {useController, type UseFormReturn} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {FormTextField, SectionTitle, SwitchRow} from '../../components';
import {IndustryField} from '../../components/IndustryField';
import {cardStrings, contactFormStrings} from '../../constants/strings/contacts';
import {spacing} from '../../constants/theme';
import {useRegionCode} from '../../hooks/useProfile';
import {LabelledValuesField} from './LabelledValuesField';

// Autofill is off: it would offer the seller's own details for somebody else's card.
const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

export function ContactFields({form}: {form: UseFormReturn<ContactFormValues>}): ReactElement {
  const {control, setFocus} = form;
  const regionCode = useRegionCode();
  const industry = useController({control, name: 'industry'}).field;
  const isOptedOut = useController({control, name: 'isOptedOut'}).field;

  return (
    <>
      <View style={styles.nameRow}>
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="firstName"
          label={contactFormStrings.firstName}
          containerStyle={styles.nameField}
          onSubmitEditing={() => setFocus('lastName')}
        />
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="lastName"
          label={contactFormStrings.lastName}
          containerStyle={styles.nameField}
          onSubmitEditing={() => setFocus('title')}
        />
      </View>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="title"
        label={contactFormStrings.jobTitle}
        onSubmitEditing={() => setFocus('org')}
      />
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="org"
        label={contactFormStrings.org}
        onSubmitEditing={() => setFocus('phones.0.rawText')}
      />
      <IndustryField
        value={industry.value || null}
        onChange={value => industry.onChange(value ?? '')}
      />
      <LabelledValuesField
        control={control}
        name="phones"
        labels={PHONE_LABELS}
        maxCount={MAX_PHONE_COUNT}
        isValid={text => normalizePhoneNumber(text, regionCode).e164 !== null}
      />
      <LabelledValuesField
        control={control}
        name="emails"
        labels={EMAIL_LABELS}
        maxCount={MAX_EMAIL_COUNT}
        isValid={isValidEmailAddress}
      />
      <View>
        <SectionTitle isPadded={false} icon="lock-outline" title={contactFormStrings.privacy} />
        <SwitchRow
          icon="cancel"
          label={cardStrings.doNotContact}
          description={contactFormStrings.doNotContactDescription}
          value={isOptedOut.value}
          onValueChange={isOptedOut.onChange}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  nameRow: {flexDirection: 'row', gap: spacing.md},
  nameField: {flex: 1},
});
