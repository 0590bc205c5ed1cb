import type {ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {lightTheme} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';

interface LogoProps {
  size?: number;
  /** Draws a white card, for a navy background. Always on in the dark theme. */
  isInverted?: boolean;
}

export function Logo({size = 80, isInverted = false}: LogoProps): ReactElement {
  const {isDark} = useTheme();
  const {accent, primary, onPrimary} = lightTheme.colors;
  const [cardColor, arrowColor] =
    isInverted || isDark ? [onPrimary, primary] : [primary, onPrimary];
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect
        x={10}
        y={10}
        width={46}
        height={32}
        rx={5}
        fill={accent}
        transform="rotate(-10 32 26)"
      />
      <Rect x={6} y={22} width={48} height={33} rx={5} fill={cardColor} />
      <Path d="M19 30l24 8.5-24 8.5 4-8.5z" fill={arrowColor} />
    </Svg>
  );
}
