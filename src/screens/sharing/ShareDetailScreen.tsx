import type {ReactElement} from 'react';
import {RecordFallbackScreen, Screen, TopBar} from '../../components';
import {ConfirmEmailBanner} from '../../components/ConfirmEmailBanner';
import {shareStatusStrings} from '../../constants/strings/shareStatus';
import {type ShareDetails, useShareDetails} from '../../hooks/sharing/useShareRecords';
import type {StackScreenProps} from '../../navigation/types';
import {CancelShareButton} from './CancelShareButton';
import {FailedShareActions} from './FailedShareActions';
import {ShareContent} from './ShareContent';
import {ShareStatusBanner} from './ShareStatusBanner';

function renderActions(details: ShareDetails): ReactElement | null {
  const {share, contactId} = details;
  if (share.status === 'queued') {
    return <CancelShareButton details={details} />;
  }
  if (share.status === 'failed' && contactId) {
    return <FailedShareActions details={details} contactId={contactId} />;
  }
  return null;
}

export function ShareDetailScreen({route}: StackScreenProps<'ShareDetail'>): ReactElement {
  const query = useShareDetails(route.params.shareId);
  const details = query.data;
  if (!details) {
    return (
      <RecordFallbackScreen
        title={shareStatusStrings.detailTitle}
        query={query}
        missingIcon="email-remove-outline"
        missingTitle={shareStatusStrings.missingTitle}
        missingMessage={shareStatusStrings.missingMessage}
      />
    );
  }
  return (
    <Screen
      topBar={<TopBar title={shareStatusStrings.detailTitle} />}
      footer={renderActions(details)}>
      <ShareStatusBanner share={details.share} />
      {details.share.status === 'queued' && <ConfirmEmailBanner />}
      <ShareContent record={details} />
    </Screen>
  );
}
