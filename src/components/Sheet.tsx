import {useEffect, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, useWindowDimensions, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {radius, sizes, spacing} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import {confirmDiscard} from '../store/confirmations';
import {Footer} from './Footer';
import {Overlay} from './Overlay';
import {ScrollBody} from './ScrollBody';
import {Text} from './Text';

const SLIDE_DURATION_MS = 220;
const DISMISS_DISTANCE = 80;

interface SheetPanelProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Pinned above the keyboard and the bottom inset. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls itself; the sheet then takes its full height. */
  isScrollable?: boolean;
  /** False for full-width rows. Applies to a scrollable body only. */
  isPadded?: boolean;
  onClose(): void;
}

interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
  /** Asks before the user dismisses the sheet. */
  isDirty?: boolean;
}

/** A bottom sheet. `children` is mounted only while `isVisible` is true. */
export function Sheet({
  isVisible,
  isDirty = false,
  onClose,
  ...panelProps
}: SheetProps): ReactElement | null {
  async function handleDismiss(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  if (!isVisible) {
    return null;
  }
  return (
    <Overlay onDismiss={handleDismiss}>
      <SheetPanel {...panelProps} onClose={handleDismiss} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  subtitle,
  children,
  footer,
  isScrollable = true,
  isPadded = true,
  onClose,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(useWindowDimensions().height);
  const slideStyle = useAnimatedStyle(() => ({transform: [{translateY: offset.value}]}));

  useEffect(() => {
    offset.value = withTiming(0, {duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic)});
  }, [offset]);

  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: event => {
      offset.value = Math.max(0, event.translationY);
    },
    onDeactivate: event => {
      offset.value = withTiming(0, {duration: SLIDE_DURATION_MS});
      if (event.translationY > DISMISS_DISTANCE && !event.canceled) {
        scheduleOnRN(onClose);
      }
    },
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, {paddingTop: insets.top + sizes.touchTarget}]}>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          !isScrollable && styles.fill,
          !footer && {paddingBottom: insets.bottom},
          slideStyle,
        ]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <Text role="heading" variant="cardTitle" numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="secondary" numberOfLines={3}>
                {subtitle}
              </Text>
            ) : null}
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollBody isPadded={isPadded}>{children}</ScrollBody>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <Footer bottomInset={insets.bottom}>{footer}</Footer> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none'},
  panel: {
    width: '100%',
    maxWidth: 640,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  fill: {flex: 1},
  header: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
}));
