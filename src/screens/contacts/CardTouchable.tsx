import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Pressable, type PressableProps} from 'react-native-gesture-handler';
import {opacities} from '../../constants/theme';

interface CardTouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button inside a swipeable card. Unlike React Native's Pressable, a swipe cancels its press. */
export function CardTouchable({style, ...props}: CardTouchableProps): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityState={{disabled: Boolean(props.disabled)}}
      {...props}
      style={({pressed}) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: opacities.pressed},
  disabled: {opacity: opacities.disabled},
});
