import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../components';
import {SignInForm} from '../../components/SignInForm';
import {authStrings} from '../../constants/strings/auth';
import {commonStrings} from '../../constants/strings/common';
import {AuthLayout} from './AuthLayout';
import {PromptLink} from './PromptLink';
import type {SignedOutScreenProps} from './routes';

export function SignInScreen({navigation}: SignedOutScreenProps<'SignIn'>): ReactElement {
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
