import {useState} from 'react';
import {useSurvivingContact} from '../contacts/useSurvivingContact';
import type {HistoryFilter} from './useHistory';

/**
 * The filter of Recents. Each new `requestedFilter` object replaces it, and its contact follows a
 * merge or deletion.
 */
export function useRecentsFilter(
  requestedFilter: HistoryFilter | undefined,
): [HistoryFilter, (filter: HistoryFilter) => void] {
  const [filter, setFilter] = useState(requestedFilter ?? {});
  const [lastRequestedFilter, setLastRequestedFilter] = useState(requestedFilter);
  const contact = useSurvivingContact(filter.contactId);

  if (requestedFilter && requestedFilter !== lastRequestedFilter) {
    setLastRequestedFilter(requestedFilter);
    setFilter(requestedFilter);
  } else if (contact !== undefined && contact?.id !== filter.contactId) {
    setFilter({...filter, contactId: contact?.id});
  }
  return [filter, setFilter];
}
