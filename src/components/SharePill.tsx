import type {ReactElement} from 'react';
import {View} from 'react-native';
import {cardStrings} from '../constants/strings/contacts';
import {radius, spacing} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import {Icon} from './Icon';
import {Text} from './Text';

/** The content of a card's Share button. The caller supplies the taller touch target. */
export function SharePill(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Icon name="send-outline" size={18} />
      <Text variant="compactStrong" color="primary">
        {cardStrings.share}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
}));
