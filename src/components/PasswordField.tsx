import {type ReactElement, useState} from 'react';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {authStrings} from '../constants/strings/auth';
import {FormTextField} from './FormTextField';
import {IconButton} from './IconButton';

interface PasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label?: string;
  /** Asks the password manager to suggest a password instead of filling one in. */
  isNew?: boolean;
  helperText?: string;
  onSubmit(): void;
}

export function PasswordField<Values extends FieldValues>({
  label = authStrings.password,
  isNew = false,
  onSubmit,
  ...fieldProps
}: PasswordFieldProps<Values>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...fieldProps}
      label={label}
      placeholder={isNew ? authStrings.newPasswordPlaceholder : authStrings.passwordPlaceholder}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={() => onSubmit()}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? authStrings.hidePassword : authStrings.showPassword}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
