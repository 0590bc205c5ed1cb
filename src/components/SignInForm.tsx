import {zodResolver} from '@hookform/resolvers/zod';
import {signInFormSchema} from '@pitchfolio/domain';
import type {ReactElement, ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {authStrings} from '../constants/strings/auth';
import {usePasswordSignIn, useSignInLinkRequest} from '../hooks/auth/signInRequests';
import {AccountEmailField} from './AccountEmailField';
import {PasswordField} from './PasswordField';
import {SegmentedControl} from './SegmentedControl';
import {SubmitRequestButton} from './SubmitRequestButton';

const METHOD_OPTIONS = [
  {value: 'password', label: authStrings.password},
  {value: 'link', label: authStrings.linkMethod},
] as const;

interface SignInFormProps {
  /** Restricts the form to this account. */
  fixedEmail?: string;
  /** Renders the content under the button, given the address typed so far. */
  renderFooter?(email: string): ReactNode;
  onLinkSent(email: string): void;
  onSignedIn?(): void;
}

/** Signs in with a password, or requests a link and a code. */
export function SignInForm({
  fixedEmail,
  renderFooter,
  onLinkSent,
  onSignedIn,
}: SignInFormProps): ReactElement {
  const signIn = usePasswordSignIn();
  const linkRequest = useSignInLinkRequest();
  const form = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: {method: 'password' as const, email: fixedEmail ?? '', password: ''},
  });
  const [method, typedEmail] = form.watch(['method', 'email']);
  const isPasswordMethod = method === 'password';
  const request = isPasswordMethod ? signIn : linkRequest;

  const submitForm = form.handleSubmit(({email, password}) => {
    if (isPasswordMethod) {
      signIn.submitRequest({email, password}, onSignedIn);
    } else {
      linkRequest.submitRequest({email, purpose: 'signIn'}, () => onLinkSent(email));
    }
  });

  return (
    <>
      <SegmentedControl
        options={METHOD_OPTIONS}
        value={method}
        onChange={value => form.setValue('method', value)}
      />
      <AccountEmailField
        control={form.control}
        name="email"
        readOnly={fixedEmail !== undefined}
        helperText={isPasswordMethod ? undefined : authStrings.linkMethodHelp}
        enterKeyHint={isPasswordMethod ? 'next' : 'send'}
        onSubmit={isPasswordMethod ? () => form.setFocus('password') : submitForm}
      />
      {isPasswordMethod && (
        <PasswordField control={form.control} name="password" onSubmit={submitForm} />
      )}
      <SubmitRequestButton
        label={isPasswordMethod ? authStrings.signIn : authStrings.sendLink}
        request={request}
        onPress={submitForm}
      />
      {renderFooter?.(typedEmail)}
    </>
  );
}
