import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, toneColors, type Tone} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({icon, tone = 'info'}: IconTileProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = toneColors[tone];
  return (
    <View style={[styles.tile, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={20} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
