import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Icon, Text} from '../../components';
import {cardStrings} from '../../constants/strings/contacts';
import {radius, spacing} from '../../constants/theme';
import {createThemedStyles} from '../../hooks/useTheme';

const ACTIVATION_DISTANCE = 16;
const OPEN_DISTANCE = 72;
const MAX_DISTANCE = 120;
const OPEN_VELOCITY = 600;

interface SwipeToOpenProps {
  children: ReactNode;
  testID: string;
  onOpen(): void;
}

/** Calls `onOpen` when `children` is swiped to the left. */
export function SwipeToOpen({children, testID, onOpen}: SwipeToOpenProps): ReactElement {
  const styles = useStyles();
  const distance = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({transform: [{translateX: -distance.value}]}));
  const hintStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, distance.value / OPEN_DISTANCE),
  }));

  const swipeGesture = usePanGesture({
    testID,
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetX: ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: event => {
      distance.value = Math.min(MAX_DISTANCE, Math.max(0, -event.translationX));
    },
    onDeactivate: event => {
      distance.value = withTiming(0);
      const isPastThreshold =
        -event.translationX >= OPEN_DISTANCE || -event.velocityX >= OPEN_VELOCITY;
      if (isPastThreshold && !event.canceled) {
        scheduleOnRN(onOpen);
      }
    },
  });

  return (
    <View>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.hint, hintStyle]}>
        <View style={styles.hintContent}>
          <Icon name="account-edit-outline" />
          <Text variant="label" color="primary">
            {cardStrings.details}
          </Text>
        </View>
      </Animated.View>
      <GestureDetector gesture={swipeGesture}>
        <Animated.View style={slideStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  hint: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  hintContent: {minWidth: OPEN_DISTANCE + spacing.lg, alignItems: 'center', gap: spacing.xs},
}));
