import type {FollowUpForm} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {FormTextField} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {followUpStrings} from '../../constants/strings/tasks';

export function FollowUpNoteField({control}: {control: Control<FollowUpForm>}): ReactElement {
  return (
    <FormTextField
      control={control}
      name="note"
      label={followUpStrings.noteLabel}
      hint={commonStrings.optional}
      placeholder={followUpStrings.notePlaceholder}
      multiline
      minHeight={62}
      autoCapitalize="sentences"
      autoComplete="off"
    />
  );
}
