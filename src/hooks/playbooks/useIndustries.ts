import {getDistinctIndustries, SUGGESTED_INDUSTRIES} from '@pitchfolio/domain';
import {listUsedIndustries} from '../../database/repositories/industries';
import {useDatabaseQuery} from '../useDatabaseQuery';

/** The industries of the user's playbooks and contacts, together with the built-in suggestions. */
export function useIndustries(): string[] {
  const {data: usedIndustries = []} = useDatabaseQuery({
    key: ['usedIndustries'],
    tables: ['playbooks', 'contacts'],
    read: context => listUsedIndustries(context.database),
  });
  return getDistinctIndustries([...usedIndustries, ...SUGGESTED_INDUSTRIES]);
}
