import type {SignInLinkRequest} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {authStrings} from '../constants/strings/auth';
import {useSignInLinkRequest} from '../hooks/auth/signInRequests';
import {showToast} from '../store/toasts';
import {Button} from './Button';
import {RequestError} from './RequestError';

interface ResendCodeButtonProps extends SignInLinkRequest {
  variant?: 'text' | 'primary';
  style?: StyleProp<ViewStyle>;
  onSent(): void;
}

export function ResendCodeButton({
  email,
  purpose,
  variant = 'text',
  style,
  onSent,
}: ResendCodeButtonProps): ReactElement {
  const request = useSignInLinkRequest();

  function handleSent(): void {
    showToast({tone: 'success', message: authStrings.codeResent});
    onSent();
  }

  return (
    <>
      <Button
        variant={variant}
        label={authStrings.resendCode}
        isBusy={request.isPending}
        onPress={() => request.submitRequest({email, purpose}, handleSent)}
        style={style}
      />
      <RequestError message={request.errorMessage} />
    </>
  );
}
