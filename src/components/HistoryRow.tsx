import type {ReactElement} from 'react';
import {HISTORY_TYPES} from '../constants/historyTypes';
import {historyStrings} from '../constants/strings/history';
import type {HistoryEntry} from '../hooks/history/useHistory';
import {joinParts} from '../utils/formatText';
import {CheckMark} from './Checkbox';
import {IconTile} from './IconTile';
import {Row} from './Row';
import {ShareStatusBadge} from './ShareStatusBadge';

interface HistoryRowProps {
  entry: HistoryEntry;
  timeLabel: string;
  /** False on a contact's own page, where the row names its type instead. */
  hasContactName?: boolean;
  /** Makes the row a checkbox when set. */
  isSelected?: boolean;
  onPress(): void;
  onLongPress?(): void;
}

export function HistoryRow({
  entry,
  timeLabel,
  hasContactName = true,
  isSelected,
  onPress,
  onLongPress,
}: HistoryRowProps): ReactElement {
  const {icon, label: typeLabel} = HISTORY_TYPES[entry.type];
  const {share} = entry;
  const channelLabel = share && historyStrings.channelLabels[share.channel];
  const isUndelivered = share && share.status !== 'sent' && share.status !== 'handedOff';
  const isSelectable = isSelected !== undefined;

  return (
    <Row
      title={entry.summary}
      subtitle={
        hasContactName ? joinParts(entry.contactName, channelLabel) : (channelLabel ?? typeLabel)
      }
      leading={
        <>
          {isSelectable && <CheckMark isChecked={isSelected} />}
          <IconTile icon={icon} />
        </>
      }
      trailing={isUndelivered ? <ShareStatusBadge share={share} /> : timeLabel}
      role={isSelectable ? 'checkbox' : 'button'}
      isChecked={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
    />
  );
}
