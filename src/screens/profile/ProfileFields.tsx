import {getMissingProfileFields, normalizePhoneNumber} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {Banner, FormTextField} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {profileStrings} from '../../constants/strings/profile';
import type {ProfileForm} from '../../hooks/profile/useProfileForm';
import {ProfileListField} from './ProfileListField';
import {RegionField} from './RegionField';

const NAME_FIELDS = [
  {name: 'name', nextName: 'title', label: profileStrings.name, autoComplete: 'name'},
  {
    name: 'title',
    nextName: 'org',
    label: profileStrings.jobTitle,
    autoComplete: 'organization-title',
  },
  {
    name: 'org',
    nextName: 'phones.0.value',
    label: profileStrings.org,
    autoComplete: 'organization',
  },
] as const;

export function ProfileFields({form}: {form: ProfileForm}): ReactElement {
  const values = form.watch();
  const {dirtyFields, touchedFields} = form.formState;
  const phones = values.phones.map(row => row.value.trim());
  const emails = values.emails.map(row => row.value.trim());
  const missingFields = getMissingProfileFields({...values, phones, emails});

  const phoneWarnings = phones.map((rawText, index) => {
    const isBeingTyped =
      dirtyFields.phones?.[index]?.value && !touchedFields.phones?.[index]?.value;
    const isInvalid = rawText !== '' && !normalizePhoneNumber(rawText, values.regionCode).e164;
    return isInvalid && !isBeingTyped ? profileStrings.invalidPhone : undefined;
  });

  return (
    <>
      {NAME_FIELDS.map(({nextName, ...fieldProps}) => (
        <FormTextField
          key={fieldProps.name}
          {...fieldProps}
          control={form.control}
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus(nextName)}
        />
      ))}
      <RegionField
        value={values.regionCode}
        onChange={regionCode => form.setValue('regionCode', regionCode, {shouldDirty: true})}
      />
      <ProfileListField
        form={form}
        name="phones"
        warnings={phoneWarnings}
        onSubmitLastRow={() => form.setFocus('emails.0.value')}
      />
      <ProfileListField
        form={form}
        name="emails"
        onSubmitLastRow={() => form.setFocus('website')}
      />
      <FormTextField
        control={form.control}
        name="website"
        label={profileStrings.website}
        hint={commonStrings.optional}
        placeholder={profileStrings.websitePlaceholder}
        inputMode="url"
        autoComplete="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {missingFields.length > 0 ? (
        <Banner
          icon="card-account-details-outline"
          message={profileStrings.formatMissingFields(missingFields)}
        />
      ) : (
        <Banner tone="success" message={profileStrings.complete} />
      )}
    </>
  );
}
