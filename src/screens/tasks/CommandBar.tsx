import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {IconTile, type SheetAction, Text, Touchable} from '../../components';
import {MAX_FONT_SCALE, spacing} from '../../constants/theme';

const MIN_COMMAND_WIDTH = 56;

interface CommandBarProps {
  commands: SheetAction[];
  isDisabled: boolean;
}

/** A row of captioned icon buttons, which wraps when large text needs more room. */
export function CommandBar({commands, isDisabled}: CommandBarProps): ReactElement {
  const flexBasis = MIN_COMMAND_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.bar}>
      {commands.map(({icon, label, isDestructive, onPress}) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={isDisabled}
          onPress={onPress}
          style={[styles.command, {flexBasis}]}>
          <IconTile icon={icon} tone={isDestructive ? 'danger' : 'info'} />
          <Text variant="badge" color={isDestructive ? 'danger' : 'primary'} align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingTop: spacing.xs},
  command: {flexGrow: 1, alignItems: 'center', gap: spacing.xs, paddingHorizontal: 2},
});
