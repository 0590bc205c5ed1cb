import {type NavigationProp, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {setPendingLink, useSignInLinkStore} from '../../store/signInLinks';
import type {SignedOutRoutes} from './routes';

/**
 * Opens the screen of each emailed link. Call it above the navigator: an action that a screen
 * dispatches while the navigator mounts is lost.
 */
export function usePendingLinkNavigation(): void {
  const navigation = useNavigation<NavigationProp<SignedOutRoutes>>();
  const {pendingLink, expectedEmail} = useSignInLinkStore();

  useEffect(() => {
    if (!pendingLink) {
      return;
    }
    const {email, purpose, token} = pendingLink;
    setPendingLink(null);
    if (purpose === 'resetPassword') {
      navigation.navigate('NewPassword', {email, token});
    } else {
      navigation.navigate('SignInLink', {link: pendingLink, isExpected: email === expectedEmail});
    }
  }, [expectedEmail, navigation, pendingLink]);
}
