import type {ReactElement} from 'react';
import {EmptyState, QueryState, Screen, TopBar} from '../../components';
import {ConfirmEmailBanner} from '../../components/ConfirmEmailBanner';
import {shareStatusStrings} from '../../constants/strings/shareStatus';
import {useShareDetails} from '../../hooks/sharing/useShareRecords';
import type {StackScreenProps} from '../../navigation/types';
import {CancelShareButton} from './CancelShareButton';
import {FailedShareActions} from './FailedShareActions';
import {ShareContent} from './ShareContent';
import {ShareStatusBanner} from './ShareStatusBanner';

export function ShareDetailScreen({route}: StackScreenProps<'ShareDetail'>): ReactElement {
  const query = useShareDetails(route.params.shareId);
  const footer =
    (query.data?.share.status === 'queued' && <CancelShareButton details={query.data} />) ||
    (query.data?.share.status === 'failed' && query.data.contactId && (
      <FailedShareActions details={query.data} contactId={query.data.contactId} />
    ));
  const missingState = (
    <EmptyState
      icon="email-remove-outline"
      title={shareStatusStrings.missingTitle}
      message={shareStatusStrings.missingMessage}
    />
  );

  return (
    <Screen topBar={<TopBar title={shareStatusStrings.detailTitle} />} footer={footer}>
      <QueryState query={query} empty={missingState}>
        {details => (
          <>
            <ShareStatusBanner share={details.share} />
            {details.share.status === 'queued' && <ConfirmEmailBanner />}
            <ShareContent record={details} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
