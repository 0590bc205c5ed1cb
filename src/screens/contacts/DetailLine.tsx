import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, type IconName} from '../../components';
import {spacing} from '../../constants/theme';

interface DetailLineProps {
  icon: IconName;
  text: string;
  /** A badge after the text. */
  children?: ReactNode;
}

/** One phone, email or owner line of a business card. */
export function DetailLine({icon, text, children}: DetailLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color="textSecondary" />
      <Text variant="compact" numberOfLines={1} style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flexShrink: 1},
});
