import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, shadows, sizes, spacing} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface SegmentedControlProps<Value extends string> {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="compactStrong"
                color={isSelected ? 'primary' : 'textSecondary'}
                align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {flexDirection: 'row', borderRadius: radius.card, backgroundColor: colors.tint},
  target: {flex: 1, minHeight: sizes.touchTarget, padding: 3},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card - 2,
  },
  selected: {
    borderWidth: 1,
    borderColor: colors.selectedBorder,
    backgroundColor: colors.surface,
    boxShadow: shadows.low,
  },
}));
