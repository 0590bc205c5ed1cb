import type {ReactElement} from 'react';
import {View} from 'react-native';
import {commonStrings} from '../constants/strings/common';
import {sizes, spacing, typography} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Input} from './Input';

const MAX_QUERY_LENGTH = 200;

interface SearchStripProps {
  value: string;
  /** Also the accessibility label. */
  placeholder: string;
  onChangeText(text: string): void;
}

export function SearchStrip({value, placeholder, onChangeText}: SearchStripProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <Icon name="magnify" size={20} />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          color="textSecondary"
          label={commonStrings.clearSearch}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.tint,
  },
  input: {minHeight: sizes.touchTarget, fontSize: typography.compact.fontSize},
}));
