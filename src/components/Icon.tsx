import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import type {ColorName, IconName} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';

export type {IconName};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control that contains it carries the accessibility label. */
export function Icon({name, size = 22, color = 'primary'}: IconProps): ReactElement {
  const {colors} = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
