import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../constants/theme';

interface ScrollBodyProps {
  children: ReactNode;
  /** Adds the screen margin and a gap between children. */
  isPadded?: boolean;
}

/** The scrolling content of a screen or sheet. Its controls take taps while the keyboard is open. */
export function ScrollBody({children, isPadded = true}: ScrollBodyProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isPadded && styles.padded]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  padded: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md},
});
