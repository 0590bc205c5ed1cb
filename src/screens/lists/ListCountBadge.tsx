import type {ReactElement} from 'react';
import {Badge} from '../../components';
import {useListContactCount} from '../../hooks/lists/useLists';
import {formatNumber} from '../../utils/formatText';

/** Counts by itself, so that a slow count never delays the row that holds it. */
export function ListCountBadge({listId}: {listId?: string}): ReactElement | null {
  const contactCount = useListContactCount(listId).data;
  if (contactCount === undefined) {
    return null;
  }
  return <Badge label={formatNumber(contactCount)} tone={contactCount > 0 ? 'info' : 'neutral'} />;
}
