import type {ReactElement} from 'react';
import {syncStrings} from '../constants/strings/sync';
import type {IconName, Tone} from '../constants/theme';
import {useSyncNow} from '../hooks/useSyncNow';
import {type SyncStatus, useSyncStatus} from '../hooks/useSyncStatus';
import {joinParts} from '../utils/formatText';
import {IconButton} from './IconButton';
import {IconTile} from './IconTile';
import {Row} from './Row';

interface StatusDescription {
  label: string;
  description: string;
  tone: Tone;
  icon: IconName;
}

const STATE_APPEARANCES: Record<SyncStatus['state'], Pick<StatusDescription, 'tone' | 'icon'>> = {
  synced: {tone: 'success', icon: 'cloud-check-outline'},
  syncing: {tone: 'neutral', icon: 'cloud-sync-outline'},
  offline: {tone: 'warning', icon: 'cloud-off-outline'},
  signInRequired: {tone: 'warning', icon: 'lock-outline'},
  failed: {tone: 'danger', icon: 'cloud-alert-outline'},
};

export function describeSyncStatus({
  state,
  pendingCount,
  deniedCount,
}: SyncStatus): StatusDescription {
  if (state === 'synced' && deniedCount > 0) {
    return {
      ...STATE_APPEARANCES.failed,
      label: syncStrings.notSynced,
      description: syncStrings.formatDeniedDescription(deniedCount),
    };
  }
  return {
    ...STATE_APPEARANCES[state],
    label: joinParts(
      syncStrings.stateLabels[state],
      pendingCount > 0 && syncStrings.formatWaitingCount(pendingCount),
    ),
    description: syncStrings.stateDescriptions[state],
  };
}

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
