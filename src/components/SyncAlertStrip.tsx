import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, toneColors} from '../constants/theme';
import {useSyncStatus} from '../hooks/useSyncStatus';
import {useTheme} from '../hooks/useTheme';
import {describeSyncStatus} from './describeSyncStatus';
import {Icon} from './Icon';
import {Text} from './Text';

/** A slim strip that appears while changes cannot reach the server. */
export function SyncAlertStrip(): ReactElement | null {
  const {colors} = useTheme();
  const {label, tone, icon} = describeSyncStatus(useSyncStatus());
  if (tone !== 'warning' && tone !== 'danger') {
    return null;
  }
  const {foreground, background} = toneColors[tone];
  return (
    <View style={[styles.strip, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={14} color={foreground} />
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xs,
  },
});
