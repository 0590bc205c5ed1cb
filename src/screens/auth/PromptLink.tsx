import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Text} from '../../components';
import {spacing} from '../../constants/theme';

interface PromptLinkProps {
  prompt: string;
  label: string;
  onPress(): void;
}

/** A question followed by a link: "New here? Create an account". */
export function PromptLink({prompt, label, onPress}: PromptLinkProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="compact" color="textSecondary">
        {prompt}
      </Text>
      <Button variant="text" label={label} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
