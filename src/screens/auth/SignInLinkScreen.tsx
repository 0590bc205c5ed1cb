import {type ReactElement, useEffect} from 'react';
import {Banner} from '../../components';
import {ResendCodeButton} from '../../components/ResendCodeButton';
import {SubmitRequestButton} from '../../components/SubmitRequestButton';
import {authStrings} from '../../constants/strings/auth';
import {useEmailSignIn} from '../../hooks/auth/signInRequests';
import {AuthLayout} from './AuthLayout';
import type {SignedOutScreenProps} from './routes';

/** Redeems a link. One that this phone did not request can be a stranger's, so it needs a tap. */
export function SignInLinkScreen({
  navigation,
  route,
}: SignedOutScreenProps<'SignInLink'>): ReactElement {
  const {link, isExpected} = route.params;
  const signIn = useEmailSignIn();
  const {submitRequest} = signIn;

  useEffect(() => {
    if (isExpected) {
      submitRequest(link);
    }
  }, [isExpected, link, submitRequest]);

  return (
    <AuthLayout
      title={authStrings.linkTitle}
      message={authStrings.formatLinkMessage(link.email)}
      onBackToSignIn={navigation.popToTop}>
      {link.purpose === 'confirmEmail' && !signIn.errorMessage && (
        <Banner tone="warning" message={authStrings.passwordRemovalWarning} />
      )}
      <SubmitRequestButton
        label={authStrings.signIn}
        request={signIn}
        onPress={() => submitRequest(link)}
      />
      {signIn.errorMessage && (
        <ResendCodeButton
          email={link.email}
          purpose="signIn"
          onSent={() => navigation.popTo('EnterCode', {email: link.email})}
        />
      )}
    </AuthLayout>
  );
}
