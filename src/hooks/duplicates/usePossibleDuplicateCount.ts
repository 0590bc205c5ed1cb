import {countPossibleDuplicates} from '../../database/repositories/possibleDuplicates';
import {useDatabaseQuery} from '../useDatabaseQuery';

/** The number of pairs that wait in Duplicates review, or 0 while it loads. */
export function usePossibleDuplicateCount(): number {
  const query = useDatabaseQuery({
    key: ['possibleDuplicateCount'],
    tables: ['possibleDuplicates', 'contacts'],
    read: context => countPossibleDuplicates(context.database),
  });
  return query.data ?? 0;
}
