import {
  getIndustryKey,
  getSearchTerms,
  type ItemKind,
  itemKindSchema,
  type Playbook,
  type PlaybookItem,
  searchPlaybook,
} from '@pitchfolio/domain';
import {countItemsByKind, listAllPlaybookItems} from '../../database/repositories/playbookItems';
import {listPlaybooks} from '../../database/repositories/playbooks';
import type {ServiceContext} from '../context';

export interface PlaybookFilter {
  searchQuery: string;
  industry: string | null;
}

export interface PlaybookSummary {
  playbook: Playbook;
  itemCount: number;
  kinds: ItemKind[];
  /** The items through which the playbook matched the search. */
  matchingItems: PlaybookItem[];
}

/** Returns the playbooks that pass `filter`: the personal ones, then the company's. */
export async function listPlaybookSummaries(
  {database}: ServiceContext,
  filter: PlaybookFilter,
): Promise<PlaybookSummary[]> {
  const searchTerms = getSearchTerms(filter.searchQuery);
  const industryKey = filter.industry && getIndustryKey(filter.industry);
  const playbooks = await listPlaybooks(database);
  const kindCounts = await countItemsByKind(database);
  const searchedItems = searchTerms.length > 0 ? await listAllPlaybookItems(database) : [];

  return playbooks
    .filter(playbook => !industryKey || getIndustryKey(playbook.industry ?? '') === industryKey)
    .flatMap(playbook => {
      const items = searchedItems.filter(item => item.playbookId === playbook.id);
      const matchingItems = searchPlaybook(playbook, items, searchTerms);
      if (!matchingItems) {
        return [];
      }

      const counts = kindCounts.filter(count => count.playbookId === playbook.id);
      return {
        playbook,
        itemCount: counts.reduce((total, count) => total + count.itemCount, 0),
        kinds: itemKindSchema.options.filter(kind => counts.some(count => count.kind === kind)),
        matchingItems,
      };
    });
}
