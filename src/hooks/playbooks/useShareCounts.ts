import {countSharesByItem, countSharesByPlaybook} from '../../database/repositories/shares';
import {useDatabaseQuery} from '../useDatabaseQuery';

const NO_COUNTS: ReadonlyMap<string, number> = new Map();

/** How often the user has shared from each playbook, by playbook id. */
export function usePlaybookShareCounts(): ReadonlyMap<string, number> {
  const {data = NO_COUNTS} = useDatabaseQuery({
    key: ['playbookShareCounts'],
    tables: ['shares'],
    read: context => countSharesByPlaybook(context.database),
  });
  return data;
}

export function useItemShareCounts(itemIds: string[]): ReadonlyMap<string, number> {
  const {data = NO_COUNTS} = useDatabaseQuery({
    key: ['itemShareCounts', itemIds],
    tables: ['shares'],
    isPreviousDataKept: true,
    read: context => countSharesByItem(context.database, itemIds),
  });
  return data;
}
