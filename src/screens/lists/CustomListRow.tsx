import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Badge, Row} from '../../components';
import {listStrings} from '../../constants/strings/lists';
import {useMemberName} from '../../hooks/company/useCompany';
import type {ListSummary} from '../../hooks/lists/useLists';
import {useProfile} from '../../hooks/useProfile';
import {formatCount, joinParts} from '../../utils/formatText';

export function CustomListRow({list}: {list: ListSummary}): ReactElement {
  const navigation = useNavigation();
  const isOwn = useProfile().id === list.ownerId;
  const ownerName = useMemberName(list.ownerId);
  return (
    <Row
      icon="format-list-bulleted"
      title={list.name}
      subtitle={joinParts(formatCount(list.memberCount, 'contact'), !isOwn && ownerName)}
      trailing={isOwn && list.companyId ? <Badge label={listStrings.companyBadge} /> : null}
      hasChevron
      onPress={() => navigation.navigate('ListDetail', {listId: list.id})}
    />
  );
}
