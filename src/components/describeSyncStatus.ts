import {syncStrings} from '../constants/strings/sync';
import type {IconName, Tone} from '../constants/theme';
import type {SyncStatus} from '../hooks/useSyncStatus';
import {joinParts} from '../utils/formatText';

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
