import type {VcardRun} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, ProgressBar, SectionTitle, Text} from '../../components';
import {vcardStrings} from '../../constants/strings/vcard';
import {type ColorName, spacing} from '../../constants/theme';
import {formatNumber} from '../../utils/formatText';

function CountTile({
  label,
  count,
  color,
}: {
  label: string;
  count: number;
  color: ColorName;
}): ReactElement {
  return (
    <Card isPadded={false} style={styles.tile}>
      <View accessible aria-label={`${label}: ${formatNumber(count)}`}>
        <Text variant="headline" color={color}>
          {formatNumber(count)}
        </Text>
        <Text variant="caption">{label}</Text>
      </View>
    </Card>
  );
}

export function VcardRunStatus({run}: {run: VcardRun}): ReactElement {
  if (!run.isFinished) {
    return (
      <View>
        <SectionTitle icon="send-outline" title={vcardStrings.currentRun} isPadded={false} />
        <Card>
          <ProgressBar
            label={vcardStrings.progress}
            completedCount={run.sentCount + run.undeliveredCount + run.skippedCount}
            totalCount={run.contactCount}
          />
          <Text variant="secondary" style={styles.help}>
            {vcardStrings.progressHelp}
          </Text>
        </Card>
      </View>
    );
  }

  const failedCount = run.attemptedCount - run.sentCount;
  return (
    <View>
      <SectionTitle icon="send-check-outline" title={vcardStrings.lastRun} isPadded={false} />
      <View style={styles.tiles}>
        <CountTile label={vcardStrings.sent} count={run.sentCount} color="success" />
        <CountTile label={vcardStrings.skipped} count={run.skippedCount} color="primary" />
        <CountTile
          label={vcardStrings.failed}
          count={failedCount}
          color={failedCount > 0 ? 'danger' : 'primary'}
        />
      </View>
      {run.skippedCount > 0 && (
        <Text variant="secondary" style={styles.help}>
          {vcardStrings.skippedHelp}
        </Text>
      )}
      {failedCount > 0 && (
        <Text variant="secondary" style={styles.help}>
          {vcardStrings.failedHelp}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', gap: spacing.sm},
  tile: {flex: 1, padding: spacing.md},
  help: {marginTop: spacing.sm},
});
