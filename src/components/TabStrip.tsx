import {useRef, type ReactElement} from 'react';
import {ScrollView, View, type LayoutChangeEvent} from 'react-native';
import {sizes, spacing} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import type {SegmentedControlProps} from './SegmentedControl';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Tabs within a screen. The strip scrolls sideways when the labels do not fit. */
export function TabStrip<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToTab({nativeEvent}: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({x: nativeEvent.layout.x - spacing.xs, animated: false});
  }

  return (
    <View role="tablist" style={styles.strip}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-label={option.label}
              aria-selected={isSelected}
              onLayout={event => isSelected && scrollToTab(event)}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selected]}>
              <Text variant="compactStrong" color={isSelected ? 'primary' : 'textSecondary'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.tint},
  content: {flexGrow: 1, paddingHorizontal: spacing.xs},
  tab: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderBottomColor: colors.tint,
  },
  selected: {borderBottomColor: colors.primary},
}));
