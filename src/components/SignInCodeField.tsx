import type {ReactElement} from 'react';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import type {StyleProp, ViewStyle} from 'react-native';
import {authStrings} from '../constants/strings/auth';
import {FormTextField} from './FormTextField';

interface SignInCodeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  isLabelHidden?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  onSubmit(): void;
}

export function SignInCodeField<Values extends FieldValues>({
  onSubmit,
  ...fieldProps
}: SignInCodeFieldProps<Values>): ReactElement {
  return (
    <FormTextField
      {...fieldProps}
      label={authStrings.code}
      placeholder={authStrings.codePlaceholder}
      inputMode="numeric"
      autoComplete="one-time-code"
      enterKeyHint="done"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
