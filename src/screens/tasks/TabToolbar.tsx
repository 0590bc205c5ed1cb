import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button, type ButtonAction} from '../../components';
import {spacing} from '../../constants/theme';

/** The main action of a Contact detail tab, above its list. */
export function TabToolbar(action: ButtonAction): ReactElement {
  return <Button variant="tonal" isCompact style={styles.button} {...action} />;
}

const styles = StyleSheet.create({
  button: {marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs},
});
