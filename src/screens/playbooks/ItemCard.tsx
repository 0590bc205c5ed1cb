import {formatMediaUrl, isMediaRequired, type PlaybookItem} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Badge, Card, Icon, IconButton, IconTile, Text, Touchable} from '../../components';
import {SharePill} from '../../components/SharePill';
import {ITEM_KINDS} from '../../constants/itemKinds';
import {itemStrings, playbookStrings} from '../../constants/strings/playbooks';
import {sizes, spacing} from '../../constants/theme';
import {createThemedStyles} from '../../hooks/useTheme';
import {joinParts} from '../../utils/formatText';
import {buildItemExcerpt} from './buildItemExcerpt';

interface ItemCardProps {
  item: PlaybookItem;
  shareCount: number;
  isEditable: boolean;
  onOpen(): void;
  onAddLink(): void;
  onShowOptions(): void;
  onShare(): void;
}

export function ItemCard({
  item,
  shareCount,
  isEditable,
  onOpen,
  onAddLink,
  onShowOptions,
  onShare,
}: ItemCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const {title, mediaUrl} = item;
  const kind = ITEM_KINDS[item.kind];

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable onPress={onOpen} style={styles.summary}>
        <View style={styles.header}>
          <IconTile icon={kind.icon} />
          <View style={styles.fill}>
            <Text variant="cardTitle" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="secondary">
              {joinParts(
                kind.label,
                shareCount > 0 && playbookStrings.formatShareCount(shareCount),
              )}
            </Text>
          </View>
        </View>
        <Text variant="compact" numberOfLines={2}>
          {buildItemExcerpt(item.body)}
        </Text>
      </Touchable>
      <View style={styles.actions}>
        <View style={styles.linkSlot}>
          {mediaUrl ? (
            <Touchable
              role="link"
              aria-label={itemStrings.formatOpenLink(title)}
              onPress={() => navigation.navigate('MediaViewer', {url: mediaUrl, title})}
              style={styles.target}>
              <Icon name="link-variant" size={18} />
              <Text variant="label" color="primary" numberOfLines={1} style={styles.linkText}>
                {formatMediaUrl(mediaUrl)}
              </Text>
            </Touchable>
          ) : null}
          {!mediaUrl && isEditable && isMediaRequired(item.kind) && (
            <Touchable
              aria-label={itemStrings.formatAddLink(title)}
              onPress={onAddLink}
              style={styles.target}>
              <Badge tone="warning" icon="link-variant-plus" label={itemStrings.addLink} />
            </Touchable>
          )}
        </View>
        <IconButton
          icon="dots-horizontal"
          label={itemStrings.formatOptions(title)}
          onPress={onShowOptions}
        />
        <Touchable
          aria-label={itemStrings.formatShare(title)}
          onPress={onShare}
          style={styles.target}>
          <SharePill />
        </Touchable>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {marginHorizontal: spacing.lg, marginBottom: spacing.md},
  summary: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 14,
    paddingBottom: spacing.md,
  },
  header: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  fill: {flex: 1},
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  linkSlot: {flex: 1, alignItems: 'flex-start'},
  target: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  linkText: {flexShrink: 1},
}));
