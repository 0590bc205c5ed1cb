import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {radius, sizes, spacing} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import {Text} from './Text';

export interface FieldFrameProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Drawn opposite the label: "Optional", a character count or a text button. */
  hint?: ReactNode;
  helperText?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** The label above a form control and the error or helper text below it. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  hint,
  helperText,
  error,
  containerStyle,
  children,
}: FieldFrameProps & {children: ReactNode}): ReactElement {
  const styles = useFieldStyles();
  return (
    <View style={[styles.frame, containerStyle]}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          {typeof hint === 'string' ? (
            <Text variant="badge" color="textSecondary">
              {hint}
            </Text>
          ) : (
            hint
          )}
        </View>
      )}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="secondary" color="danger">
          {error}
        </Text>
      ) : (
        Boolean(helperText) && <Text variant="secondary">{helperText}</Text>
      )}
    </View>
  );
}

export const useFieldStyles = createThemedStyles(colors => ({
  frame: {gap: spacing.xs},
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: {flexShrink: 1},
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  focusedBox: {padding: 0, borderWidth: 2, borderColor: colors.primary},
  invalidBox: {borderColor: colors.danger},
  readOnlyBox: {borderColor: colors.border, backgroundColor: colors.background},
}));
