import {useRef, useState, type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {radius, sizes, spacing, type ColorName} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';
import {useConfirmationStore} from '../store/confirmations';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'accent' | 'danger' | 'text';

export interface ButtonAction {
  label: string;
  icon?: IconName;
  /** When it returns a promise, the button is busy until the promise settles. */
  onPress(): unknown;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant, {foreground: ColorName; background?: ColorName}> = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  tonal: {foreground: 'primary', background: 'tint'},
  accent: {foreground: 'onAccent', background: 'accent'},
  danger: {foreground: 'danger', background: 'dangerBackground'},
  text: {foreground: 'primary'},
};

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isCompact = variant === 'text',
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = VARIANT_COLORS[variant];
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the isPending state has rendered.
  const isPendingRef = useRef(false);
  // While a confirmation is open, the request is waiting for the user rather than running.
  const isRunning = useConfirmationStore(state => (isBusy || isPending) && !state.pending);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handlePress(): void {
    if (isBusy || isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      updatePending(true);
      void result.finally(() => updatePending(false));
    }
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isRunning}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        background ? {backgroundColor: colors[background]} : styles.text,
        style,
      ]}>
      {isRunning ? (
        <ActivityIndicator size="small" color={colors[foreground]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={foreground} />
      )}
      <Text
        variant={isCompact ? 'compactStrong' : 'button'}
        color={foreground}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  compact: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.md},
  text: {paddingHorizontal: 0},
  label: {flexShrink: 1},
});
