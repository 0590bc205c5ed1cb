import {type ReactElement, useEffect} from 'react';
import {Banner, Button} from '../../components';
import {RequestError} from '../../components/RequestError';
import {ResendCodeButton} from '../../components/ResendCodeButton';
import {SubmitRequestButton} from '../../components/SubmitRequestButton';
import {authStrings} from '../../constants/strings/auth';
import {commonStrings} from '../../constants/strings/common';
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
      {signIn.errorMessage ? (
        <>
          <RequestError message={signIn.errorMessage} />
          <ResendCodeButton
            variant="primary"
            email={link.email}
            purpose="signIn"
            onSent={() => navigation.popTo('EnterCode', {email: link.email})}
          />
          <Button variant="tonal" label={commonStrings.retry} onPress={() => submitRequest(link)} />
        </>
      ) : (
        <>
          {link.purpose === 'confirmEmail' && (
            <Banner tone="warning" message={authStrings.passwordRemovalWarning} />
          )}
          <SubmitRequestButton
            label={authStrings.signIn}
            request={signIn}
            onPress={() => submitRequest(link)}
          />
        </>
      )}
    </AuthLayout>
  );
}
