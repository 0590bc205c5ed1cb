import {zodResolver} from '@hookform/resolvers/zod';
import {signInCodeSchema} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {authStrings} from '../constants/strings/auth';
import {sizes, spacing} from '../constants/theme';
import {useEmailConfirmation} from '../hooks/auth/signInRequests';
import {useAccountEmail} from '../hooks/auth/useAccountEmail';
import {useIsEmailConfirmed} from '../hooks/auth/useIsEmailConfirmed';
import {Banner} from './Banner';
import {Button} from './Button';
import {ResendCodeButton} from './ResendCodeButton';
import {SignInCodeField} from './SignInCodeField';
import {Text} from './Text';

/** Takes the emailed confirmation code. Renders nothing once the address is confirmed. */
export function ConfirmEmailBanner({style}: {style?: StyleProp<ViewStyle>}): ReactElement | null {
  const email = useAccountEmail();
  const isConfirmed = useIsEmailConfirmed();
  const confirmation = useEmailConfirmation();
  const form = useForm({resolver: zodResolver(signInCodeSchema), defaultValues: {email, code: ''}});
  const submitForm = form.handleSubmit(credential => confirmation.submitRequest(credential));

  if (isConfirmed) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="email-alert-outline"
      title={authStrings.confirmTitle}
      message={authStrings.formatConfirmMessage(email)}
      style={style}>
      <View style={styles.row}>
        <SignInCodeField
          control={form.control}
          name="code"
          isLabelHidden
          containerStyle={styles.field}
          onSubmit={submitForm}
        />
        <Button
          label={authStrings.confirm}
          isCompact
          isBusy={confirmation.isPending}
          onPress={submitForm}
          style={styles.confirm}
        />
      </View>
      {confirmation.errorMessage ? (
        <Text
          role="alert"
          aria-live="polite"
          variant="secondary"
          color="danger"
          style={styles.error}>
          {confirmation.errorMessage}
        </Text>
      ) : null}
      <ResendCodeButton
        email={email}
        purpose="confirmEmail"
        onSent={confirmation.clearError}
        style={styles.resend}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, marginTop: spacing.sm},
  field: {flex: 1},
  confirm: {minHeight: sizes.input},
  error: {marginTop: spacing.xs},
  resend: {alignSelf: 'flex-start', marginBottom: -spacing.sm},
});
