import type {VcardRun} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, ProgressBar, SectionTitle, Text} from '../../components';
import {CountTile} from '../../components/CountTile';
import {vcardStrings} from '../../constants/strings/vcard';
import {spacing} from '../../constants/theme';
import {formatNumber} from '../../utils/formatText';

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
        <CountTile
          label={vcardStrings.sent}
          countText={formatNumber(run.sentCount)}
          color="success"
        />
        <CountTile
          label={vcardStrings.skipped}
          countText={formatNumber(run.skippedCount)}
          color="primary"
        />
        <CountTile
          label={vcardStrings.failed}
          countText={formatNumber(failedCount)}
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
  help: {marginTop: spacing.sm},
});
