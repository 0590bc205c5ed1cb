import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {EmptyState, Screen, SectionTitle, TabStrip, TopBar} from '../../components';
import {PagedList} from '../../components/PagedList';
import {duplicateStrings} from '../../constants/strings/duplicates';
import {useUndoableMergeCount, useUndoableMerges} from '../../hooks/duplicates/useMerges';
import {usePossibleDuplicateCount} from '../../hooks/duplicates/usePossibleDuplicateCount';
import {
  useKeepAllSeparate,
  usePossibleDuplicates,
} from '../../hooks/duplicates/usePossibleDuplicates';
import {requestConfirmation} from '../../store/confirmations';
import {MergeCard} from './MergeCard';
import {PossibleDuplicateCard} from './PossibleDuplicateCard';

const TABS = [
  {value: 'review', label: duplicateStrings.reviewTab},
  {value: 'merged', label: duplicateStrings.mergedTab},
] as const;

function PossibleDuplicateList({onShowMerges}: {onShowMerges(): void}): ReactElement {
  const query = usePossibleDuplicates();
  const pairCount = usePossibleDuplicateCount();
  const keepAllMutation = useKeepAllSeparate();

  async function handleKeepAll(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: duplicateStrings.keepAllTitle,
      message: duplicateStrings.formatKeepAllMessage(pairCount),
      confirmLabel: duplicateStrings.keepSeparate,
    });
    if (isConfirmed) {
      keepAllMutation.mutate();
    }
  }

  const keepAllLink = {
    label: duplicateStrings.keepAll,
    accessibilityLabel: duplicateStrings.keepAllSeparate,
    onPress: handleKeepAll,
  };
  const header = (
    <SectionTitle
      icon="account-question-outline"
      title={duplicateStrings.reviewSection}
      count={pairCount}
      link={pairCount > 1 && !keepAllMutation.isPending ? keepAllLink : undefined}
    />
  );
  return (
    <PagedList
      query={query}
      getKey={pair => `${pair.firstId} ${pair.secondId}`}
      renderItem={pair => <PossibleDuplicateCard pair={pair} />}
      header={pairCount > 0 ? header : undefined}
      empty={
        <EmptyState
          icon="account-check-outline"
          title={duplicateStrings.reviewEmptyTitle}
          message={duplicateStrings.reviewEmptyMessage}
          secondaryAction={{label: duplicateStrings.seeMerges, onPress: onShowMerges}}
        />
      }
    />
  );
}

function MergeList(): ReactElement {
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

export function DuplicatesScreen(): ReactElement {
  // The side menu keeps this count loaded, so the first render already has it.
  const pairCount = usePossibleDuplicateCount();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>(
    pairCount > 0 ? 'review' : 'merged',
  );
  return (
    <Screen
      topBar={<TopBar title={duplicateStrings.title} />}
      strips={<TabStrip options={TABS} value={tab} onChange={value => setTab(value)} />}
      isScrollable={false}>
      {tab === 'review' ? (
        <PossibleDuplicateList onShowMerges={() => setTab('merged')} />
      ) : (
        <MergeList />
      )}
    </Screen>
  );
}
