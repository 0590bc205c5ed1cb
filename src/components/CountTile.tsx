import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, spacing} from '../constants/theme';
import {Card} from './Card';
import {Text} from './Text';

interface CountTileProps {
  label: string;
  countText: string;
  color?: ColorName;
  onPress?(): void;
}

/** A large number above its label. Tiles in a row share its width equally. */
export function CountTile({
  label,
  countText,
  color = 'primary',
  onPress,
}: CountTileProps): ReactElement {
  return (
    <Card isPadded={false} style={styles.tile} onPress={onPress}>
      <View accessible={!onPress} aria-label={`${label}: ${countText}`} style={styles.texts}>
        <Text variant="headline" color={color} numberOfLines={1} adjustsFontSizeToFit>
          {countText}
        </Text>
        <Text variant="caption">{label}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, minHeight: 70, paddingVertical: 9, paddingLeft: 10, paddingRight: spacing.xs},
  texts: {gap: 2},
});
