import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {FLOATING_BUTTON_INSET, SectionTitle} from '../../components';
import {companyStrings} from '../../constants/strings/company';
import {playbookStrings} from '../../constants/strings/playbooks';
import {useCompany} from '../../hooks/company/useCompany';
import type {PlaybookSummary} from '../../hooks/playbooks/usePlaybookSummaries';
import {usePlaybookShareCounts} from '../../hooks/playbooks/useShareCounts';
import {PlaybookCard} from './PlaybookCard';

const CONTENT_STYLE = {paddingBottom: FLOATING_BUTTON_INSET};

/** `summaries` must have the personal playbooks before the company's. */
export function PlaybookList({summaries}: {summaries: PlaybookSummary[]}): ReactElement {
  const navigation = useNavigation();
  const companyName = useCompany()?.name ?? companyStrings.unknownName;
  const shareCounts = usePlaybookShareCounts();
  const personalCount = summaries.filter(({playbook}) => playbook.companyId === null).length;

  return (
    <FlashList
      data={summaries}
      keyExtractor={summary => summary.playbook.id}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
      renderItem={({item: summary, index}) => (
        <>
          {index === 0 && personalCount > 0 && (
            <SectionTitle
              icon="account-outline"
              title={playbookStrings.personalSection}
              count={personalCount}
            />
          )}
          {index === personalCount && (
            <SectionTitle
              icon="office-building-outline"
              title={playbookStrings.formatCompanySection(companyName)}
              count={summaries.length - personalCount}
            />
          )}
          <PlaybookCard
            summary={summary}
            shareCount={shareCounts.get(summary.playbook.id) ?? 0}
            onPress={() => navigation.navigate('PlaybookDetail', {playbookId: summary.playbook.id})}
          />
        </>
      )}
    />
  );
}
