import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {radius, sizes, spacing} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  accessibilityLabel?: string;
  onPress(): void;
}

export function Chip({
  label,
  icon,
  isSelected,
  accessibilityLabel = label,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'primary';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A wrapping row of chips. */
export function ChipRow({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  selected: {backgroundColor: colors.primary},
  label: {flexShrink: 1},
}));
