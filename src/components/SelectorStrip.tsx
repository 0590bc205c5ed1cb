import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {sizes, spacing} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SelectorStripProps {
  icon: IconName;
  label: string;
  trailing?: ReactNode;
  accessibilityLabel?: string;
  /** Without it the strip is static and has no chevron. */
  onPress?(): void;
}

export function SelectorStrip({
  icon,
  label,
  trailing,
  accessibilityLabel = label,
  onPress,
}: SelectorStripProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} size={20} />
      <Text variant="compactStrong" numberOfLines={onPress ? 1 : 2} style={styles.label}>
        {label}
      </Text>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.strip}>
      {content}
      <Icon name="chevron-down" size={20} />
    </Touchable>
  ) : (
    <View style={styles.strip}>{content}</View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.tint,
  },
  label: {flex: 1},
}));
