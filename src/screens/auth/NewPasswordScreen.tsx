import {zodResolver} from '@hookform/resolvers/zod';
import {newPasswordFormSchema, signInCodeSchema} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {PasswordField} from '../../components/PasswordField';
import {ResendCodeButton} from '../../components/ResendCodeButton';
import {SignInCodeField} from '../../components/SignInCodeField';
import {SubmitRequestButton} from '../../components/SubmitRequestButton';
import {authStrings} from '../../constants/strings/auth';
import {usePasswordReset} from '../../hooks/auth/signInRequests';
import {AuthLayout} from './AuthLayout';
import type {SignedOutScreenProps} from './routes';

export function NewPasswordScreen({
  navigation,
  route,
}: SignedOutScreenProps<'NewPassword'>): ReactElement {
  const {email, token} = route.params;
  const reset = usePasswordReset();
  const codeForm = useForm({resolver: zodResolver(signInCodeSchema), values: {email, code: ''}});
  const passwordForm = useForm({
    resolver: zodResolver(newPasswordFormSchema),
    defaultValues: {password: ''},
  });

  const submitForms = passwordForm.handleSubmit(async ({password}) => {
    if (token) {
      reset.submitRequest({credential: {email, token}, password});
    } else {
      await codeForm.handleSubmit(credential => reset.submitRequest({credential, password}))();
    }
  });

  function handleCodeSent(): void {
    reset.clearError();
    navigation.setParams({token: undefined});
  }

  return (
    <AuthLayout
      title={authStrings.newPasswordTitle}
      message={token ? email : authStrings.formatCodeSent(email)}
      onBackToSignIn={navigation.popToTop}>
      {!token && (
        <SignInCodeField
          control={codeForm.control}
          name="code"
          onSubmit={() => passwordForm.setFocus('password')}
        />
      )}
      <PasswordField
        control={passwordForm.control}
        name="password"
        label={authStrings.newPassword}
        helperText={authStrings.newPasswordHelp}
        isNew
        onSubmit={submitForms}
      />
      <SubmitRequestButton label={authStrings.savePassword} request={reset} onPress={submitForms} />
      <ResendCodeButton email={email} purpose="resetPassword" onSent={handleCodeSent} />
    </AuthLayout>
  );
}
