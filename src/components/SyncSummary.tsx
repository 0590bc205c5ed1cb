import type {ReactElement} from 'react';
import {syncStrings} from '../constants/strings/sync';
import {useSyncNow} from '../hooks/useSyncNow';
import {useSyncStatus} from '../hooks/useSyncStatus';
import {describeSyncStatus} from './describeSyncStatus';
import {IconButton} from './IconButton';
import {IconTile} from './IconTile';
import {Row} from './Row';

/** Full-width rows that explain the sync status, with a button to sync now. */
export function SyncSummary(): ReactElement {
  const status = useSyncStatus();
  const syncNow = useSyncNow();
  const {label, description, tone, icon} = describeSyncStatus(status);
  return (
    <>
      <Row
        title={label}
        subtitle={description}
        numberOfLines={0}
        leading={<IconTile icon={icon} tone={tone} />}
        trailingControl={
          <IconButton
            variant="tonal"
            icon="sync"
            label={syncStrings.syncNow}
            isDisabled={syncNow.isPending}
            onPress={() => syncNow.mutate()}
          />
        }
      />
      {status.unreadableCount > 0 && (
        <Row
          title={syncStrings.unreadableTitle}
          subtitle={syncStrings.formatUnreadableMessage(status.unreadableCount)}
          numberOfLines={0}
          leading={<IconTile icon="update" tone="warning" />}
        />
      )}
    </>
  );
}
