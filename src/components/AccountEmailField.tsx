import type {ReactElement} from 'react';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {authStrings} from '../constants/strings/auth';
import {FormTextField} from './FormTextField';

interface AccountEmailFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  enterKeyHint: 'next' | 'send';
  helperText?: string;
  readOnly?: boolean;
  onSubmit(): void;
}

export function AccountEmailField<Values extends FieldValues>({
  onSubmit,
  ...fieldProps
}: AccountEmailFieldProps<Values>): ReactElement {
  return (
    <FormTextField
      {...fieldProps}
      label={authStrings.email}
      placeholder={authStrings.emailPlaceholder}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
