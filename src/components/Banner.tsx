import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {commonStrings} from '../constants/strings/common';
import {radius, sizes, spacing, toneColors, type Tone} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';
import {Button, type ButtonAction} from './Button';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'information-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onDismiss?(): void;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
  children,
  style,
  onDismiss,
}: BannerProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = toneColors[tone];
  return (
    <View
      style={[
        styles.banner,
        onDismiss && styles.dismissible,
        {backgroundColor: colors[background]},
        style,
      ]}>
      <Icon name={icon} size={18} color={foreground} />
      <View style={styles.content}>
        {title ? (
          <Text variant="compactStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          variant="secondary"
          color={foreground}>
          {message}
        </Text>
        {children}
        {action && <Button variant="text" style={styles.action} {...action} />}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon="close"
            color={foreground}
            label={commonStrings.dismiss}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  dismissible: {minHeight: sizes.touchTarget, paddingRight: sizes.touchTarget},
  content: {flex: 1},
  action: {alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -10},
  dismiss: {position: 'absolute', top: 0, right: 0},
});
