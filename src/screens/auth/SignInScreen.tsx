import {type ReactElement, useEffect} from 'react';
import {View} from 'react-native';
import {Button} from '../../components';
import {SignInForm} from '../../components/SignInForm';
import {authStrings} from '../../constants/strings/auth';
import {commonStrings} from '../../constants/strings/common';
import {setPendingLink, useSignInLinkStore} from '../../store/signInLinks';
import {AuthLayout} from './AuthLayout';
import {PromptLink} from './PromptLink';
import type {SignedOutScreenProps} from './routes';

export function SignInScreen({navigation}: SignedOutScreenProps<'SignIn'>): ReactElement {
  const {pendingLink, expectedEmail} = useSignInLinkStore();

  // This screen stays mounted under the other signed-out screens, so it routes links for them all.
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

  function renderFooter(email: string): ReactElement {
    return (
      <View>
        <Button
          variant="text"
          label={authStrings.forgotPassword}
          onPress={() => navigation.navigate('ForgotPassword', {email})}
        />
        <PromptLink
          prompt={authStrings.newHere}
          label={authStrings.openSignUp}
          onPress={() => navigation.navigate('SignUp', {email})}
        />
      </View>
    );
  }

  return (
    <AuthLayout title={commonStrings.appName} message={authStrings.tagline}>
      <SignInForm
        renderFooter={renderFooter}
        onLinkSent={email => navigation.navigate('EnterCode', {email})}
      />
    </AuthLayout>
  );
}
