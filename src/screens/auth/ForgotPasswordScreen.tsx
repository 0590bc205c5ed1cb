import {zodResolver} from '@hookform/resolvers/zod';
import {accountEmailFormSchema} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {AccountEmailField} from '../../components/AccountEmailField';
import {SubmitRequestButton} from '../../components/SubmitRequestButton';
import {authStrings} from '../../constants/strings/auth';
import {useSignInLinkRequest} from '../../hooks/auth/signInRequests';
import {AuthLayout} from './AuthLayout';
import type {SignedOutScreenProps} from './routes';

export function ForgotPasswordScreen({
  navigation,
  route,
}: SignedOutScreenProps<'ForgotPassword'>): ReactElement {
  const linkRequest = useSignInLinkRequest();
  const form = useForm({
    resolver: zodResolver(accountEmailFormSchema),
    defaultValues: route.params,
  });
  const submitForm = form.handleSubmit(({email}) =>
    linkRequest.submitRequest({email, purpose: 'resetPassword'}, () =>
      navigation.navigate('NewPassword', {email}),
    ),
  );
  return (
    <AuthLayout
      title={authStrings.resetTitle}
      message={authStrings.resetMessage}
      onBackToSignIn={navigation.popToTop}>
      <AccountEmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmit={submitForm}
      />
      <SubmitRequestButton
        label={authStrings.sendCode}
        request={linkRequest}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
