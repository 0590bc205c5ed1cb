import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {
  EmptyState,
  FloatingButton,
  QueryState,
  Screen,
  ScrollBody,
  SearchStrip,
  TabTopBar,
} from '../../components';
import {playbookStrings} from '../../constants/strings/playbooks';
import {
  type PlaybookFilter,
  usePlaybookSummaries,
} from '../../hooks/playbooks/usePlaybookSummaries';
import {IndustryFilterStrip} from './IndustryFilterStrip';
import {PlaybookFormSheet} from './PlaybookFormSheet';
import {PlaybookList} from './PlaybookList';

const NO_FILTER: PlaybookFilter = {searchQuery: '', industry: null};

export function PlaybooksScreen(): ReactElement {
  const navigation = useNavigation();
  const [filter, setFilter] = useState(NO_FILTER);
  const [isCreating, setIsCreating] = useState(false);
  const summariesQuery = usePlaybookSummaries(filter);
  const isFiltered = filter.searchQuery.trim() !== '' || filter.industry !== null;
  const loadAction = {
    icon: 'tray-arrow-down',
    label: playbookStrings.load,
    onPress: () => navigation.navigate('LoadPlaybook'),
  } as const;

  const emptyState = isFiltered ? (
    <EmptyState
      icon="magnify"
      title={playbookStrings.noMatchTitle}
      message={playbookStrings.noMatchMessage}
      secondaryAction={{label: playbookStrings.showAll, onPress: () => setFilter(NO_FILTER)}}
    />
  ) : (
    <EmptyState
      icon="book-open-page-variant-outline"
      title={playbookStrings.emptyTitle}
      message={playbookStrings.emptyMessage}
      action={loadAction}
      secondaryAction={{
        icon: 'pencil-outline',
        label: playbookStrings.writeOwn,
        onPress: () => setIsCreating(true),
      }}
    />
  );

  return (
    <Screen
      isScrollable={false}
      topBar={
        <TabTopBar
          title={playbookStrings.title}
          actions={[{...loadAction, label: playbookStrings.loadOrImport}]}
        />
      }
      strips={
        <>
          <SearchStrip
            value={filter.searchQuery}
            placeholder={playbookStrings.searchPlaceholder}
            onChangeText={searchQuery => setFilter({...filter, searchQuery})}
          />
          <IndustryFilterStrip
            value={filter.industry}
            onChange={industry => setFilter({...filter, industry})}
          />
        </>
      }
      floatingButton={
        Boolean(summariesQuery.data?.length) && (
          <FloatingButton label={playbookStrings.newPlaybook} onPress={() => setIsCreating(true)} />
        )
      }>
      <QueryState
        query={summariesQuery}
        empty={<ScrollBody isPadded={false}>{emptyState}</ScrollBody>}>
        {summaries => <PlaybookList summaries={summaries} />}
      </QueryState>
      {isCreating && (
        <PlaybookFormSheet
          target={{mode: 'create', industry: filter.industry}}
          onSaved={playbook => navigation.navigate('PlaybookDetail', {playbookId: playbook.id})}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
