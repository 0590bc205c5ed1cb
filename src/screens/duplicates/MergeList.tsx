import {useNavigation} from '@react-navigation/native';
import {type ReactElement} from 'react';
import {EmptyState, SectionTitle} from '../../components';
import {PagedList} from '../../components/PagedList';
import {duplicateStrings} from '../../constants/strings/duplicates';
import {useUndoableMergeCount, useUndoableMerges} from '../../hooks/duplicates/useMerges';
import {MergeCard} from './MergeCard';

export function MergeList(): ReactElement {
  const navigation = useNavigation();
  const query = useUndoableMerges();
  const mergeCount = useUndoableMergeCount();
  const header = (
    <SectionTitle icon="call-merge" title={duplicateStrings.mergedSection} count={mergeCount} />
  );
  return (
    <PagedList
      query={query}
      getKey={merge => merge.id}
      renderItem={merge => <MergeCard merge={merge} />}
      header={mergeCount > 0 ? header : undefined}
      empty={
        <EmptyState
          icon="call-merge"
          title={duplicateStrings.mergedEmptyTitle}
          message={duplicateStrings.mergedEmptyMessage}
          secondaryAction={{
            label: duplicateStrings.goToContacts,
            onPress: () => navigation.navigate('Tabs', {screen: 'Contacts'}, {pop: true}),
          }}
        />
      }
    />
  );
}
