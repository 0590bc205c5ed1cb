import {getDisplayStatus, type Share, type ShareDisplayStatus} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {shareStatusStrings} from '../constants/strings/shareStatus';
import type {Tone} from '../constants/theme';
import {Badge} from './Badge';

export const SHARE_STATUS_TONES: Record<ShareDisplayStatus, Tone> = {
  queued: 'warning',
  sending: 'info',
  sent: 'success',
  handedOff: 'info',
  failed: 'danger',
  unknown: 'warning',
  cancelled: 'neutral',
};

interface ShareStatusBadgeProps {
  share: Pick<Share, 'status' | 'failureReason'>;
}

export function ShareStatusBadge({share}: ShareStatusBadgeProps): ReactElement {
  const status = getDisplayStatus(share);
  return <Badge label={shareStatusStrings.labels[status]} tone={SHARE_STATUS_TONES[status]} />;
}
