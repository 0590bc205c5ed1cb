import type {UseQueryResult} from '@tanstack/react-query';
import {type ComposerData, readComposerData} from '../../services/sharing/readComposerData';
import {useDatabaseQuery} from '../useDatabaseQuery';

export type {ComposerData};

// The composer reads its stored draft and copy choice only when it opens.
const COMPOSER_TABLES = [
  'contacts',
  'emailScores',
  'playbooks',
  'playbookItems',
  'shares',
  'history',
  'followUps',
  'notes',
];

export function useComposerData(contactId: string): UseQueryResult<ComposerData | null> {
  return useDatabaseQuery({
    key: ['composer', contactId],
    tables: COMPOSER_TABLES,
    read: context => readComposerData(context.database, contactId),
  });
}
