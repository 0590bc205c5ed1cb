import {getDisplayStatus, type Share} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {Banner} from '../../components';
import {SHARE_STATUS_TONES} from '../../components/ShareStatusBadge';
import {shareStatusStrings} from '../../constants/strings/shareStatus';
import {useQueueWaitReason} from '../../hooks/sharing/useQueueWaitReason';
import {useDismissShareFailure} from '../../hooks/sharing/useShareMutations';

function explainStatus(share: Share, waitReason: string | null): string | null {
  const {descriptions, failureReasons} = shareStatusStrings;
  switch (share.status) {
    case 'queued':
      return waitReason ?? (share.retryCount > 0 ? descriptions.retrying : descriptions.queued);
    case 'failed':
      return share.failureReason && failureReasons[share.failureReason];
    case 'sent':
      return null;
    default:
      return descriptions[share.status];
  }
}

export function ShareStatusBanner({share}: {share: Share}): ReactElement | null {
  const dismissFailure = useDismissShareFailure();
  const explanation = explainStatus(share, useQueueWaitReason());
  if (!explanation) {
    return null;
  }
  const dismissAction = {
    label: shareStatusStrings.dismissFailure,
    onPress: () => dismissFailure.mutate(share.id),
  };
  return (
    <Banner
      tone={SHARE_STATUS_TONES[getDisplayStatus(share)]}
      message={explanation}
      action={share.status === 'failed' && !share.isFailureDismissed ? dismissAction : undefined}
    />
  );
}
