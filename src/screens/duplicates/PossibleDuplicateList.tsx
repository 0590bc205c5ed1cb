import {type ReactElement} from 'react';
import {EmptyState, SectionTitle} from '../../components';
import {PagedList} from '../../components/PagedList';
import {duplicateStrings} from '../../constants/strings/duplicates';
import {usePossibleDuplicateCount} from '../../hooks/duplicates/usePossibleDuplicateCount';
import {
  useKeepAllSeparate,
  usePossibleDuplicates,
} from '../../hooks/duplicates/usePossibleDuplicates';
import {requestConfirmation} from '../../store/confirmations';
import {PossibleDuplicateCard} from './PossibleDuplicateCard';

export function PossibleDuplicateList({onShowMerges}: {onShowMerges(): void}): ReactElement {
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
