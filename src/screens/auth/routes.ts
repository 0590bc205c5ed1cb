import type {SignInLink} from '@pitchfolio/domain';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type SignedOutRoutes = {
  SignIn: undefined;
  SignUp: {email: string};
  ForgotPassword: {email: string};
  /** Without the `token` of a link, the screen asks for the emailed code. */
  NewPassword: {email: string; token?: string};
  EnterCode: {email: string};
  SignInLink: {link: SignInLink; isExpected: boolean};
};

export type SignedOutScreenProps<Name extends keyof SignedOutRoutes> = NativeStackScreenProps<
  SignedOutRoutes,
  Name
>;
