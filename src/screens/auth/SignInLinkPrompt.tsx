import type {SignInLink} from '@pitchfolio/domain';
import {type ReactElement, useCallback, useEffect} from 'react';
import {Button, ButtonRow, LoadingState, Sheet, Text} from '../../components';
import {RequestError} from '../../components/RequestError';
import {authStrings} from '../../constants/strings/auth';
import {commonStrings} from '../../constants/strings/common';
import {useEmailConfirmation, useEmailSignIn} from '../../hooks/auth/signInRequests';
import {useAccountEmail} from '../../hooks/auth/useAccountEmail';
import {useSignOut} from '../../hooks/auth/useSignOut';
import {setPendingLink, useSignInLinkStore} from '../../store/signInLinks';

function discardLink(): void {
  setPendingLink(null);
}

function OwnLinkSheet({link}: {link: SignInLink}): ReactElement {
  const confirmation = useEmailConfirmation();
  const signIn = useEmailSignIn(authStrings.signedInAgain);
  const {submitRequest, errorMessage} = link.purpose === 'confirmEmail' ? confirmation : signIn;
  const redeemLink = useCallback(() => submitRequest(link, discardLink), [link, submitRequest]);
  useEffect(redeemLink, [redeemLink]);

  return (
    <Sheet
      isVisible
      title={errorMessage ? authStrings.linkFailedTitle : authStrings.checkingLink}
      onClose={discardLink}>
      {errorMessage ? (
        <>
          <RequestError message={errorMessage} />
          <ButtonRow>
            <Button variant="tonal" label={commonStrings.cancel} onPress={discardLink} />
            <Button label={commonStrings.retry} onPress={redeemLink} />
          </ButtonRow>
        </>
      ) : (
        <LoadingState />
      )}
    </Sheet>
  );
}

/** Handles an emailed link that opens the app while an account is open. */
export function SignInLinkPrompt(): ReactElement | null {
  const link = useSignInLinkStore(state => state.pendingLink);
  const accountEmail = useAccountEmail();
  const signOut = useSignOut();

  if (!link) {
    return null;
  }
  if (link.email === accountEmail) {
    return <OwnLinkSheet link={link} />;
  }
  // The link stays pending through the sign-out, and the signed-out screens then offer it.
  return (
    <Sheet isVisible title={authStrings.otherAccountTitle} onClose={discardLink}>
      <Text color="textSecondary">
        {authStrings.formatOtherAccountMessage(link.email, accountEmail)}
      </Text>
      <Button label={authStrings.staySignedIn} onPress={discardLink} />
      <Button variant="tonal" label={authStrings.switchAccount} onPress={signOut} />
    </Sheet>
  );
}
