import {type ReactElement, useState} from 'react';
import {Screen, TabStrip, TopBar} from '../../components';
import {duplicateStrings} from '../../constants/strings/duplicates';
import {usePossibleDuplicateCount} from '../../hooks/duplicates/usePossibleDuplicateCount';
import {MergeList} from './MergeList';
import {PossibleDuplicateList} from './PossibleDuplicateList';

const TABS = [
  {value: 'review', label: duplicateStrings.reviewTab},
  {value: 'merged', label: duplicateStrings.mergedTab},
] as const;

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
