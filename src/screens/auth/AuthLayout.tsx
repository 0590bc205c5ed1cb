import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Logo, Screen, Text} from '../../components';
import {authStrings} from '../../constants/strings/auth';
import {spacing} from '../../constants/theme';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';

interface AuthLayoutProps {
  title: string;
  message: string;
  children: ReactNode;
  onBackToSignIn?(): void;
}

export function AuthLayout({
  title,
  message,
  children,
  onBackToSignIn,
}: AuthLayoutProps): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Screen>
      <View style={styles.column}>
        <View style={styles.header}>
          {/* The logo would push the form's button under the keyboard. */}
          {!isKeyboardVisible && <Logo size={84} />}
          <Text role="heading" variant="display" align="center">
            {title}
          </Text>
          <Text variant="compact" color="textSecondary" align="center" style={styles.message}>
            {message}
          </Text>
        </View>
        {children}
        {onBackToSignIn && (
          <Button
            variant="text"
            icon="chevron-left"
            label={authStrings.backToSignIn}
            onPress={onBackToSignIn}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xl,
  },
  header: {alignItems: 'center', marginBottom: spacing.lg},
  message: {alignSelf: 'stretch', marginVertical: spacing.xs},
});
