import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, type IconName} from '../../components';
import {spacing} from '../../constants/theme';

interface DetailLineProps {
  icon: IconName;
  text: string;
  /** A badge after the text, or below it when both do not fit. */
  children?: ReactNode;
}

/** One phone, email or owner line of a business card. */
export function DetailLine({icon, text, children}: DetailLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.value}>
        <Icon name={icon} size={16} color="textSecondary" />
        <Text variant="compact" numberOfLines={1} style={styles.text}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
  value: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flexShrink: 1},
});
