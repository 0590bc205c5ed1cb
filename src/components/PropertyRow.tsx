import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../constants/theme';
import {Text} from './Text';

/** A label beside its value, which a screen reader reads together. */
export function PropertyRow({label, children}: {label: string; children: ReactNode}): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text variant="secondary" style={styles.label}>
        {label}
      </Text>
      {typeof children === 'string' ? (
        <Text variant="compact" style={styles.value}>
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {minWidth: 64},
  value: {flex: 1, minWidth: 0},
});
