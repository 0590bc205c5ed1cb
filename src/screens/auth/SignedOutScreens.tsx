import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {EnterCodeScreen} from './EnterCodeScreen';
import {ForgotPasswordScreen} from './ForgotPasswordScreen';
import {NewPasswordScreen} from './NewPasswordScreen';
import type {SignedOutRoutes} from './routes';
import {SignInLinkScreen} from './SignInLinkScreen';
import {SignInScreen} from './SignInScreen';
import {SignUpScreen} from './SignUpScreen';
import {usePendingLinkNavigation} from './usePendingLinkNavigation';

const Stack = createNativeStackNavigator<SignedOutRoutes>();

/** The root navigator while the phone holds no account. */
export function SignedOutScreens(): ReactElement {
  usePendingLinkNavigation();
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
      <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
      <Stack.Screen name="SignInLink" component={SignInLinkScreen} />
    </Stack.Navigator>
  );
}
