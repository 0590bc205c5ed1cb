import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../constants/theme';
import {Button, type ButtonAction} from './Button';
import {RequestError} from './RequestError';

interface SubmitRequestButtonProps extends ButtonAction {
  request: {isPending: boolean; errorMessage: string | undefined};
}

/** The primary button of a sign-in form, with the error of `request` above it. */
export function SubmitRequestButton({request, ...action}: SubmitRequestButtonProps): ReactElement {
  return (
    <>
      <RequestError message={request.errorMessage} />
      <Button {...action} isBusy={request.isPending} style={styles.button} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {marginTop: spacing.md},
});
