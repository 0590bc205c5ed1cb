import type {ReactElement, ReactNode} from 'react';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {FormTextField} from '../../components';
import {itemStrings} from '../../constants/strings/playbooks';

interface MediaLinkFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  hint?: ReactNode;
  autoFocus?: boolean;
  onSubmitEditing?(): void;
}

export function MediaLinkField<Values extends FieldValues>(
  props: MediaLinkFieldProps<Values>,
): ReactElement {
  return (
    <FormTextField
      {...props}
      label={itemStrings.link}
      placeholder={itemStrings.linkPlaceholder}
      inputMode="url"
      autoComplete="url"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
