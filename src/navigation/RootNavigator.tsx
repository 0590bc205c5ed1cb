import {type ReactElement, useState} from 'react';
import {useSignInLinkListener} from '../hooks/auth/useSignInLinkListener';
import {useEnvironment} from '../hooks/useEnvironment';
import {ProfileContext, useProfileQuery} from '../hooks/useProfile';
import {useSession} from '../hooks/useSession';
import {useIsRestored} from '../hooks/useSyncStatus';
import {SignedOutScreens} from '../screens/auth/SignedOutScreens';
import {ProfileSetupScreen} from '../screens/profile/ProfileSetupScreen';
import {LaunchScreen} from '../screens/session/LaunchScreen';
import {OpenFailureScreen} from '../screens/session/OpenFailureScreen';
import {RestoreScreen} from '../screens/session/RestoreScreen';
import {MainNavigator} from './MainNavigator';

function AccountScreens(): ReactElement {
  const {data: profile, isError, refetch} = useProfileQuery();
  const isRestored = useIsRestored();
  const [isRestoreDismissed, setIsRestoreDismissed] = useState(false);

  if (!profile) {
    return isError ? <OpenFailureScreen onRetry={refetch} /> : <LaunchScreen />;
  }

  const readyScreens = profile.isOnboarded ? <MainNavigator /> : <ProfileSetupScreen />;
  return (
    <ProfileContext value={profile}>
      {isRestored || isRestoreDismissed ? (
        readyScreens
      ) : (
        <RestoreScreen onDismiss={() => setIsRestoreDismissed(true)} />
      )}
    </ProfileContext>
  );
}

export function RootNavigator(): ReactElement {
  const session = useSession();
  const {sessionManager} = useEnvironment();
  useSignInLinkListener();

  switch (session.state) {
    case 'loading':
      return <LaunchScreen />;
    case 'failed':
      return <OpenFailureScreen onRetry={sessionManager.start} />;
    case 'signedOut':
      return <SignedOutScreens />;
    case 'open':
      return <AccountScreens key={session.context.installId} />;
  }
}
