import {type Contact, getDisplayName} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, Text} from '../../components';
import {HISTORY_TYPES} from '../../constants/historyTypes';
import {cardStrings} from '../../constants/strings/contacts';
import {radius, sizes, spacing} from '../../constants/theme';
import {useLatestHistory} from '../../hooks/history/useHistory';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {createThemedStyles} from '../../hooks/useTheme';
import {formatRelativeTime} from '../../utils/formatTime';
import {CardTouchable} from './CardTouchable';

const HISTORY_ITEM_COUNT = 5;

interface ContactCardBackProps {
  contact: Contact;
  onFlip(): void;
  onOpenHistory(): void;
}

export function ContactCardBack({
  contact,
  onFlip,
  onOpenHistory,
}: ContactCardBackProps): ReactElement {
  const styles = useStyles();
  const now = useCurrentMinute();
  const history = useLatestHistory(HISTORY_ITEM_COUNT, contact.id);
  const name = getDisplayName(contact);

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <CardTouchable
          accessibilityHint={cardStrings.flipBackHint}
          onPress={onFlip}
          style={[styles.headerCell, styles.fill]}>
          <Text variant="button" color="onTopBar" numberOfLines={1}>
            {name}
          </Text>
        </CardTouchable>
        <CardTouchable
          accessibilityLabel={cardStrings.formatFullHistoryLabel(name)}
          onPress={onOpenHistory}
          style={styles.headerCell}>
          <Text variant="compactStrong" color="accent">
            {cardStrings.fullHistory}
          </Text>
        </CardTouchable>
      </View>
      <CardTouchable
        accessibilityHint={cardStrings.flipBackHint}
        onPress={onFlip}
        style={styles.items}>
        {history.data?.map(item => (
          <View key={item.id} style={styles.item}>
            <Icon name={HISTORY_TYPES[item.type].icon} size={17} color="accent" />
            <Text variant="compact" color="onTopBar" numberOfLines={1} style={styles.fill}>
              {item.summary}
            </Text>
            <Text variant="caption" color="onTopBarSecondary">
              {formatRelativeTime(item.at, now)}
            </Text>
          </View>
        ))}
        {(history.isError || history.data?.length === 0) && (
          <View style={styles.notice}>
            <Icon name={history.isError ? 'alert-circle-outline' : 'history'} color="accent" />
            <Text variant="compact" color="onTopBarSecondary" align="center">
              {history.isError ? cardStrings.historyError : cardStrings.noHistory}
            </Text>
          </View>
        )}
      </CardTouchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {borderRadius: radius.card, backgroundColor: colors.topBar},
  header: {flexDirection: 'row'},
  headerCell: {
    minHeight: sizes.touchTarget + spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  fill: {flex: 1},
  // The same height as a full front face, so that a flip does not move the list.
  items: {minHeight: 143, gap: 7, paddingHorizontal: spacing.lg, paddingBottom: 14},
  item: {flexDirection: 'row', alignItems: 'center', gap: 10},
  notice: {alignItems: 'center', gap: spacing.sm, padding: spacing.lg},
}));
