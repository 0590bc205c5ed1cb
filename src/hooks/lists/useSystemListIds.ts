import {SYSTEM_LIST_IDS, type SystemListId} from '@pitchfolio/domain';
import {useProfile} from '../useProfile';

/** The system lists that apply to the user. The Company list needs a company. */
export function useSystemListIds(): SystemListId[] {
  const {companyId} = useProfile();
  return SYSTEM_LIST_IDS.filter(listId => listId !== 'company' || companyId !== null);
}
