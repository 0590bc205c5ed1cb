import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing, type ColorName} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface RowProps {
  title: string;
  subtitle?: ReactNode;
  titleColor?: ColorName;
  /** The line limit of the title and of a string subtitle; 0 for no limit. */
  numberOfLines?: number;
  /** Shorthand for a leading IconTile. */
  icon?: IconName;
  /** Decoration inside the pressable area. A string `trailing` is drawn as a caption. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls beside the pressable area, where a screen reader can reach them. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  hasChevron?: boolean;
  hasDivider?: boolean;
  role?: 'button' | 'checkbox' | 'radio' | 'link';
  isChecked?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
  onLongPress?(): void;
}

/** A full-width, two-line list row. */
export function Row({
  title,
  subtitle,
  titleColor,
  numberOfLines = 1,
  icon,
  leading,
  trailing,
  leadingControl,
  trailingControl,
  hasChevron = false,
  hasDivider = true,
  role = 'button',
  isChecked,
  isDisabled,
  accessibilityLabel,
  style,
  onPress,
  onLongPress,
}: RowProps): ReactElement {
  const styles = useStyles();
  const lineLimit = numberOfLines || undefined;
  const contentStyle = [
    styles.content,
    Boolean(leadingControl) && styles.afterControl,
    Boolean(trailingControl) && styles.beforeControl,
  ];
  const content = (
    <>
      {icon ? <IconTile icon={icon} /> : leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={lineLimit}>
          {title}
        </Text>
        {typeof subtitle === 'string'
          ? subtitle !== '' && (
              <Text variant="secondary" numberOfLines={lineLimit}>
                {subtitle}
              </Text>
            )
          : subtitle}
      </View>
      {typeof trailing === 'string' ? <Text variant="caption">{trailing}</Text> : trailing}
      {hasChevron && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </>
  );

  return (
    <View style={[styles.row, hasDivider && styles.divider, style]}>
      {leadingControl ? <View style={styles.leadingControl}>{leadingControl}</View> : null}
      {onPress ? (
        <Touchable
          role={role}
          aria-label={accessibilityLabel}
          aria-checked={isChecked}
          disabled={isDisabled}
          onPress={onPress}
          onLongPress={onLongPress}
          style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibilityLabel} style={contentStyle}>
          {content}
        </View>
      )}
      {trailingControl ? <View style={styles.trailingControl}>{trailingControl}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface},
  divider: {borderBottomWidth: 1, borderBottomColor: colors.border},
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
  afterControl: {paddingLeft: 2},
  beforeControl: {paddingRight: spacing.sm},
  texts: {flex: 1},
  leadingControl: {paddingLeft: 6},
  trailingControl: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.lg,
  },
}));
