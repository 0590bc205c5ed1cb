import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../constants/theme';
import {formatNumber} from '../utils/formatText';
import {Button, type ButtonAction} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface SectionTitleProps {
  title: string;
  icon?: IconName;
  count?: number;
  link?: ButtonAction & {accessibilityLabel?: string};
  /** False inside a container that already has the screen margin. */
  isPadded?: boolean;
}

export function SectionTitle({
  title,
  icon,
  count,
  link,
  isPadded = true,
}: SectionTitleProps): ReactElement {
  return (
    <View style={[styles.row, isPadded && styles.padded]}>
      {icon && <Icon name={icon} size={20} />}
      <Text role="heading" variant="sectionTitle" color="primary" style={styles.title}>
        {count === undefined ? title : `${title} (${formatNumber(count)})`}
      </Text>
      {link && <Button variant="text" {...link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  padded: {paddingHorizontal: spacing.lg},
  title: {flex: 1},
});
