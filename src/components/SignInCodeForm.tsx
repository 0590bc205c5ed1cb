import {zodResolver} from '@hookform/resolvers/zod';
import {signInCodeSchema} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {authStrings} from '../constants/strings/auth';
import {useEmailSignIn} from '../hooks/auth/signInRequests';
import {ResendCodeButton} from './ResendCodeButton';
import {SignInCodeField} from './SignInCodeField';
import {SubmitRequestButton} from './SubmitRequestButton';

interface SignInCodeFormProps {
  email: string;
  onSignedIn?(): void;
}

/** Signs in with the code that has been sent to `email`. */
export function SignInCodeForm({email, onSignedIn}: SignInCodeFormProps): ReactElement {
  const signIn = useEmailSignIn();
  const form = useForm({resolver: zodResolver(signInCodeSchema), values: {email, code: ''}});
  const submitForm = form.handleSubmit(credential => signIn.submitRequest(credential, onSignedIn));
  return (
    <>
      <SignInCodeField control={form.control} name="code" onSubmit={submitForm} />
      <SubmitRequestButton label={authStrings.signIn} request={signIn} onPress={submitForm} />
      <ResendCodeButton email={email} purpose="signIn" onSent={signIn.clearError} />
    </>
  );
}
