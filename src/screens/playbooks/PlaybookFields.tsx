import {type Audience, audienceSchema, type PlaybookDetails} from '@pitchfolio/domain';
import {type ReactElement, useState} from 'react';
import {type Control, useController} from 'react-hook-form';
import {FormTextField, OptionSheet, SelectField} from '../../components';
import {IndustryField} from '../../components/IndustryField';
import {commonStrings} from '../../constants/strings/common';
import {
  AUDIENCE_DESCRIPTIONS,
  AUDIENCE_LABELS,
  playbookStrings,
} from '../../constants/strings/playbooks';
import {useProfile} from '../../hooks/useProfile';

interface PlaybookFieldsProps {
  control: Control<PlaybookDetails>;
  /** The audiences that an admin can choose from. Other users see no audience. */
  audiences?: Audience[];
  isNameFocused?: boolean;
}

export function PlaybookFields({
  control,
  audiences = audienceSchema.options,
  isNameFocused,
}: PlaybookFieldsProps): ReactElement {
  const isAdmin = useProfile().role === 'admin';
  const {field: industry} = useController({control, name: 'industry'});
  const {field: audience} = useController({control, name: 'audience'});
  const [isAudienceSheetVisible, setIsAudienceSheetVisible] = useState(false);

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={playbookStrings.name}
        placeholder={playbookStrings.namePlaceholder}
        autoFocus={isNameFocused}
        autoCapitalize="sentences"
        autoComplete="off"
        returnKeyType="done"
      />
      <IndustryField
        value={industry.value}
        hint={commonStrings.optional}
        onChange={industry.onChange}
      />
      {isAdmin && (
        <SelectField
          label={playbookStrings.audience}
          value={AUDIENCE_LABELS[audience.value]}
          helperText={AUDIENCE_DESCRIPTIONS[audience.value]}
          onPress={() => setIsAudienceSheetVisible(true)}
        />
      )}
      <OptionSheet
        isVisible={isAudienceSheetVisible}
        title={playbookStrings.audience}
        options={audiences.map(value => ({
          value,
          label: AUDIENCE_LABELS[value],
          description: AUDIENCE_DESCRIPTIONS[value],
        }))}
        value={audience.value}
        onSelect={audience.onChange}
        onClose={() => setIsAudienceSheetVisible(false)}
      />
    </>
  );
}
