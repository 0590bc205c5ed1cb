import {findNextItem, isSharePending, type PastShare, type PlaybookItem} from '@pitchfolio/domain';
import type {ReactNode} from 'react';
import {Badge, EmptyState, Icon, Row} from '../../components';
import {ITEM_KINDS} from '../../constants/itemKinds';
import {composerStrings} from '../../constants/strings/sharing';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {joinParts} from '../../utils/formatText';
import {formatDate} from '../../utils/formatTime';

interface ItemListProps {
  items: PlaybookItem[];
  pastShares: PastShare[];
  selectedItemId?: string;
  onSelect(item: PlaybookItem): void;
}

function describeLastShare(share: PastShare, now: number): string {
  return isSharePending(share)
    ? composerStrings.lastQueued
    : composerStrings.formatLastSent(formatDate(share.createdAt, now));
}

/** A playbook's items, each with the date on which the contact last received it. */
export function ItemList({items, pastShares, selectedItemId, onSelect}: ItemListProps): ReactNode {
  const now = useCurrentMinute();
  if (items.length === 0) {
    return (
      <EmptyState
        icon="message-text-outline"
        title={composerStrings.noItemsTitle}
        message={composerStrings.noItemsMessage}
      />
    );
  }

  const nextItem = findNextItem(items, pastShares);
  return items.map(item => {
    const {icon, label} = ITEM_KINDS[item.kind];
    const lastShare = pastShares.find(share => share.itemId === item.id);
    return (
      <Row
        key={item.id}
        icon={icon}
        title={item.title}
        subtitle={joinParts(label, lastShare && describeLastShare(lastShare, now))}
        numberOfLines={2}
        trailing={
          <>
            {item === nextItem && <Badge tone="success" label={composerStrings.next} />}
            {item.id === selectedItemId && <Icon name="check" />}
          </>
        }
        hasChevron={selectedItemId === undefined}
        onPress={() => onSelect(item)}
      />
    );
  });
}
