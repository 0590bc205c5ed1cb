import {useNavigation} from '@react-navigation/native';
import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {importStrings} from '../constants/strings/deviceImport';
import {spacing} from '../constants/theme';
import type {ImportResult} from '../hooks/contactImport/useContactImport';
import {usePossibleDuplicateCount} from '../hooks/duplicates/usePossibleDuplicateCount';
import {formatNumber} from '../utils/formatText';
import {Card} from './Card';
import {CountTile} from './CountTile';
import {EmptyState} from './EmptyState';
import {Row} from './Row';

interface ImportResultViewProps {
  result: ImportResult;
  /** Shown in place of the updated count, for a source that cannot update contacts. */
  skippedCount?: number;
}

function getHeading(result: ImportResult): ComponentProps<typeof EmptyState> {
  if (result.isInterrupted) {
    return {
      icon: 'pause',
      tone: 'warning',
      title: importStrings.stoppedTitle,
      message: importStrings.stoppedMessage,
    };
  }
  const hasChanges = result.addedCount + result.updatedCount + result.mergedCount > 0;
  const message = hasChanges ? importStrings.finishedMessage : undefined;
  return {
    icon: 'check',
    tone: 'success',
    title: hasChanges ? importStrings.finishedTitle : importStrings.nothingNewTitle,
    message:
      result.unchangedCount > 0
        ? importStrings.formatUnchangedMessage(result.unchangedCount)
        : message,
  };
}

/** The outcome of an import, for the top of a padded screen. */
export function ImportResultView({result, skippedCount}: ImportResultViewProps): ReactElement {
  const navigation = useNavigation();
  const pairCount = usePossibleDuplicateCount();
  const counts = [
    {label: importStrings.added, count: result.addedCount},
    {label: importStrings.merged, count: result.mergedCount},
    skippedCount === undefined
      ? {label: importStrings.updated, count: result.updatedCount}
      : {label: importStrings.skipped, count: skippedCount},
  ];

  return (
    <>
      <View style={styles.heading}>
        <EmptyState {...getHeading(result)} />
      </View>
      <View style={styles.counts}>
        {counts.map(({label, count}) => (
          <CountTile key={label} label={label} countText={formatNumber(count)} />
        ))}
      </View>
      {result.mergedCount + pairCount > 0 && (
        <Card isPadded={false}>
          <Row
            icon="call-merge"
            title={importStrings.reviewDuplicates}
            subtitle={
              pairCount > 0
                ? importStrings.formatReviewMessage(pairCount)
                : importStrings.mergesMessage
            }
            numberOfLines={0}
            hasChevron
            hasDivider={false}
            onPress={() => navigation.navigate('Duplicates')}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {marginBottom: -spacing.xl},
  counts: {flexDirection: 'row', gap: spacing.sm},
});
