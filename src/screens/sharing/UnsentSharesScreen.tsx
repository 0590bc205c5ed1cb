import type {ReactElement} from 'react';
import {EmptyState, Row, Screen, TopBar} from '../../components';
import {PagedList} from '../../components/PagedList';
import {ShareStatusBadge} from '../../components/ShareStatusBadge';
import {shareStatusStrings} from '../../constants/strings/shareStatus';
import {useUnsentShares} from '../../hooks/sharing/useShareRecords';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import type {StackScreenProps} from '../../navigation/types';
import {joinParts} from '../../utils/formatText';
import {formatRelativeTime} from '../../utils/formatTime';

export function UnsentSharesScreen({navigation}: StackScreenProps<'UnsentShares'>): ReactElement {
  const query = useUnsentShares();
  const now = useCurrentMinute();
  return (
    <Screen topBar={<TopBar title={shareStatusStrings.unsentTitle} />} isScrollable={false}>
      <PagedList
        query={query}
        getKey={({share}) => share.id}
        renderItem={({share, recipientName}) => (
          <Row
            icon="send-outline"
            title={recipientName}
            subtitle={joinParts(formatRelativeTime(share.createdAt, now), share.itemTitle)}
            trailing={<ShareStatusBadge share={share} />}
            hasChevron
            onPress={() => navigation.navigate('ShareDetail', {shareId: share.id})}
          />
        )}
        empty={
          <EmptyState
            icon="email-check-outline"
            tone="success"
            title={shareStatusStrings.unsentEmptyTitle}
            message={shareStatusStrings.unsentEmptyMessage}
          />
        }
      />
    </Screen>
  );
}
