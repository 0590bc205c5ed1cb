import {type ReactElement, useEffect, useState} from 'react';
import {authStrings} from '../constants/strings/auth';
import {useAccountEmail} from '../hooks/auth/useAccountEmail';
import {useSignInLinkStore} from '../store/signInLinks';
import {Sheet} from './Sheet';
import {SignInCodeForm} from './SignInCodeForm';
import {SignInForm} from './SignInForm';
import {Text} from './Text';

interface SignInAgainSheetProps {
  message: string;
  /** Called after `onClose`. */
  onSignedIn(): void;
  onClose(): void;
}

/** Signs in to the open account again, which keeps the phone's data. Visible while mounted. */
export function SignInAgainSheet({
  message,
  onSignedIn,
  onClose,
}: SignInAgainSheetProps): ReactElement {
  const email = useAccountEmail();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const hasPendingLink = useSignInLinkStore(state => state.pendingLink !== null);

  // SignInLinkPrompt takes over when the user opens the link instead of typing the code.
  useEffect(() => {
    if (hasPendingLink) {
      onClose();
    }
  }, [hasPendingLink, onClose]);

  function handleSignedIn(): void {
    onClose();
    onSignedIn();
  }

  return (
    <Sheet isVisible title={authStrings.signInAgain} onClose={onClose}>
      <Text variant="compact" color="textSecondary">
        {isCodeSent ? authStrings.formatCodeSent(email) : message}
      </Text>
      {isCodeSent ? (
        <SignInCodeForm email={email} onSignedIn={handleSignedIn} />
      ) : (
        <SignInForm
          fixedEmail={email}
          onLinkSent={() => setIsCodeSent(true)}
          onSignedIn={handleSignedIn}
        />
      )}
    </Sheet>
  );
}
