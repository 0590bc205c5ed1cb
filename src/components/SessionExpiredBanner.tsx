import {type ReactElement, useState} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {authStrings} from '../constants/strings/auth';
import {useSyncStatus} from '../hooks/useSyncStatus';
import {showToast} from '../store/toasts';
import {Banner} from './Banner';
import {SignInAgainSheet} from './SignInAgainSheet';

/** Offers to sign in to the same account again. Renders nothing while the session is valid. */
export function SessionExpiredBanner({style}: {style?: StyleProp<ViewStyle>}): ReactElement {
  const {state} = useSyncStatus();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      {state === 'signInRequired' && (
        <Banner
          tone="warning"
          icon="account-alert-outline"
          title={authStrings.sessionExpiredTitle}
          message={authStrings.sessionExpiredMessage}
          action={{label: authStrings.signInAgain, onPress: () => setIsSheetVisible(true)}}
          style={style}
        />
      )}
      {isSheetVisible && (
        <SignInAgainSheet
          message={authStrings.sessionExpiredMessage}
          onSignedIn={() => showToast({tone: 'success', message: authStrings.signedInAgain})}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
