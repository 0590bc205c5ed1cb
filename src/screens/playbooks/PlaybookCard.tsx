import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge, Card, Icon, IconTile, Text} from '../../components';
import {ITEM_KINDS} from '../../constants/itemKinds';
import {industryStrings} from '../../constants/strings/industries';
import {AUDIENCE_LABELS, playbookStrings} from '../../constants/strings/playbooks';
import {spacing} from '../../constants/theme';
import type {PlaybookSummary} from '../../hooks/playbooks/usePlaybookSummaries';
import {joinParts} from '../../utils/formatText';

const MAX_MATCHING_ITEM_COUNT = 3;

interface PlaybookCardProps {
  summary: PlaybookSummary;
  shareCount: number;
  onPress(): void;
}

export function PlaybookCard({summary, shareCount, onPress}: PlaybookCardProps): ReactElement {
  const {playbook, itemCount, kinds, matchingItems} = summary;
  const isPublished = playbook.companyId !== null;
  const badgeLabel = isPublished ? AUDIENCE_LABELS[playbook.audience] : playbook.industry;
  const description = joinParts(
    playbookStrings.formatItemCount(itemCount),
    isPublished && (playbook.industry ?? industryStrings.all.toLowerCase()),
    shareCount > 0 && playbookStrings.formatShareCount(shareCount),
  );

  return (
    <Card
      accessibilityLabel={joinParts(playbook.name, badgeLabel, description)}
      style={styles.card}
      onPress={onPress}>
      <View style={styles.header}>
        <IconTile icon="book-open-page-variant-outline" />
        <View style={styles.fill}>
          <View style={styles.nameRow}>
            <Text variant="cardTitle" numberOfLines={2} style={styles.name}>
              {playbook.name}
            </Text>
            {badgeLabel ? (
              <Badge label={badgeLabel} tone={isPublished ? 'warning' : 'info'} />
            ) : null}
          </View>
          <Text variant="secondary" numberOfLines={2}>
            {description}
          </Text>
        </View>
      </View>
      {itemCount > 0 && (
        <View style={styles.row}>
          {matchingItems.length > 0 ? (
            <MatchingItems matchingItems={matchingItems} />
          ) : (
            <View style={styles.kinds}>
              {kinds.map(kind => (
                <Icon key={kind} name={ITEM_KINDS[kind].icon} size={19} color="textSecondary" />
              ))}
            </View>
          )}
          <Icon name="chevron-right" size={20} color="textSecondary" />
        </View>
      )}
    </Card>
  );
}

function MatchingItems({matchingItems}: Pick<PlaybookSummary, 'matchingItems'>): ReactElement {
  const hiddenCount = matchingItems.length - MAX_MATCHING_ITEM_COUNT;
  return (
    <View style={styles.matches}>
      {matchingItems.slice(0, MAX_MATCHING_ITEM_COUNT).map(item => (
        <View key={item.id} style={styles.row}>
          <Icon name={ITEM_KINDS[item.kind].icon} size={19} />
          <Text variant="compact" numberOfLines={1} style={styles.fill}>
            {item.title}
          </Text>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="secondary">{playbookStrings.formatMoreItems(hiddenCount)}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingVertical: 14,
  },
  header: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  name: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  kinds: {flex: 1, flexDirection: 'row', gap: spacing.md},
  matches: {flex: 1, gap: spacing.xs},
  fill: {flex: 1},
});
