import {zodResolver} from '@hookform/resolvers/zod';
import {signUpFormSchema} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {AccountEmailField} from '../../components/AccountEmailField';
import {PasswordField} from '../../components/PasswordField';
import {SubmitRequestButton} from '../../components/SubmitRequestButton';
import {authStrings} from '../../constants/strings/auth';
import {useSignUp} from '../../hooks/auth/signInRequests';
import {AuthLayout} from './AuthLayout';
import {PromptLink} from './PromptLink';
import type {SignedOutScreenProps} from './routes';

export function SignUpScreen({navigation, route}: SignedOutScreenProps<'SignUp'>): ReactElement {
  const signUp = useSignUp();
  const form = useForm({
    resolver: zodResolver(signUpFormSchema),
    defaultValues: {email: route.params.email, password: ''},
  });
  const submitForm = form.handleSubmit(credential => signUp.submitRequest(credential));
  return (
    <AuthLayout title={authStrings.signUpTitle} message={authStrings.signUpMessage}>
      <AccountEmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmit={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" isNew onSubmit={submitForm} />
      <SubmitRequestButton label={authStrings.signUp} request={signUp} onPress={submitForm} />
      <PromptLink
        prompt={authStrings.haveAccount}
        label={authStrings.signIn}
        onPress={navigation.popToTop}
      />
    </AuthLayout>
  );
}
