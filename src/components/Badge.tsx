import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, spacing, toneColors, type Tone} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({label, tone = 'info', icon}: BadgeProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = toneColors[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="badge" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: {flexShrink: 1},
});
