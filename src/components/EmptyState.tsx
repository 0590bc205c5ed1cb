import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, spacing, toneColors, type Tone} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';
import {Button, type ButtonAction} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'info',
  action,
  secondaryAction,
  children,
}: EmptyStateProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = toneColors[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.illustration, {backgroundColor: colors[background]}]}>
        <Icon name={icon} size={34} color={foreground} />
      </View>
      <Text role="heading" variant="cardTitle" align="center" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text variant="compact" color="textSecondary" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="tonal" {...secondaryAction} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  illustration: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
  },
  text: {width: '100%', maxWidth: 300},
  actions: {width: '100%', maxWidth: 280, gap: spacing.sm, marginTop: spacing.md},
});
