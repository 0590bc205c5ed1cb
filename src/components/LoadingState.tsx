import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {commonStrings} from '../constants/strings/common';
import {spacing} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';
import {Text} from './Text';

export function LoadingState({message}: {message?: string}): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={commonStrings.loading} />
      {message ? (
        <Text variant="secondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
