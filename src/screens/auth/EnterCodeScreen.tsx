import {type ReactElement, useEffect} from 'react';
import {SignInCodeForm} from '../../components/SignInCodeForm';
import {authStrings} from '../../constants/strings/auth';
import {setExpectedEmail} from '../../store/signInLinks';
import {AuthLayout} from './AuthLayout';
import type {SignedOutScreenProps} from './routes';

export function EnterCodeScreen({
  navigation,
  route,
}: SignedOutScreenProps<'EnterCode'>): ReactElement {
  const {email} = route.params;

  useEffect(() => {
    setExpectedEmail(email);
    return () => setExpectedEmail(null);
  }, [email]);

  return (
    <AuthLayout
      title={authStrings.checkEmailTitle}
      message={authStrings.formatCodeSent(email)}
      onBackToSignIn={navigation.popToTop}>
      <SignInCodeForm email={email} />
    </AuthLayout>
  );
}
