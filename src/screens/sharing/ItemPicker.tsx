import {
  findNextItem,
  isSharePending,
  type PastShare,
  type PlaybookItem,
  type PlaybookWithItems,
} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Badge, EmptyState, Icon, Row} from '../../components';
import {ITEM_KINDS} from '../../constants/itemKinds';
import {itemStrings} from '../../constants/strings/playbooks';
import {composerStrings} from '../../constants/strings/sharing';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {useProfile} from '../../hooks/useProfile';
import {joinParts} from '../../utils/formatText';
import {formatDate} from '../../utils/formatTime';

interface ItemPickerProps {
  playbook: PlaybookWithItems;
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
export function ItemPicker({
  playbook,
  pastShares,
  selectedItemId,
  onSelect,
}: ItemPickerProps): ReactNode {
  const {items} = playbook;
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const isEditable = useProfile().id === playbook.ownerId;

  if (items.length === 0) {
    const addAction = {
      label: itemStrings.add,
      onPress: () => navigation.navigate('PlaybookItemEditor', {playbookId: playbook.id}),
    };
    return (
      <EmptyState
        icon="message-text-outline"
        title={composerStrings.noItemsTitle}
        message={isEditable ? composerStrings.noItemsMessage : itemStrings.readOnlyEmptyMessage}
        action={isEditable ? addAction : undefined}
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
