import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, Text, Touchable} from '../../components';
import {shareStatusStrings} from '../../constants/strings/shareStatus';
import {sizes, spacing, toneColors} from '../../constants/theme';
import {useUnsentShareCounts} from '../../hooks/sharing/useShareRecords';
import {useTheme} from '../../hooks/useTheme';
import {joinParts} from '../../utils/formatText';

/** Counts the queued and failed emails, and opens their list. Renders nothing without any. */
export function UnsentSharesStrip(): ReactElement | null {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {queuedCount = 0, failedCount = 0} = useUnsentShareCounts().data ?? {};
  if (queuedCount + failedCount === 0) {
    return null;
  }

  const hasFailures = failedCount > 0;
  const {foreground, background} = toneColors[hasFailures ? 'danger' : 'warning'];
  const label = joinParts(
    hasFailures && shareStatusStrings.formatFailedCount(failedCount),
    queuedCount > 0 && shareStatusStrings.formatQueuedCount(queuedCount),
  );
  return (
    <Touchable
      aria-label={label}
      style={[styles.strip, {backgroundColor: colors[background]}]}
      onPress={() => navigation.navigate('UnsentShares')}>
      <Icon
        name={hasFailures ? 'email-alert-outline' : 'send-clock-outline'}
        size={20}
        color={foreground}
      />
      <Text variant="compactStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-right" size={20} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
  },
  label: {flex: 1},
});
