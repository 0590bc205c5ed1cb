import type {VcardRecipient} from '@pitchfolio/domain';
import type {UseInfiniteQueryResult, UseQueryResult} from '@tanstack/react-query';
import {
  countVcardRecipients,
  type VcardRecipientCounts,
  type VcardRecipientCursor,
} from '../../database/repositories/vcardRecipients';
import {listVcardRecipients} from '../../services/vcard/listVcardRecipients';
import {useDatabasePages, useDatabaseQuery} from '../useDatabaseQuery';

const TABLES = ['contacts', 'emailScores'];

export function useVcardRecipientCounts(
  excludedIds: string[],
): UseQueryResult<VcardRecipientCounts> {
  return useDatabaseQuery({
    key: ['vcardRecipientCounts', excludedIds],
    tables: TABLES,
    isPreviousDataKept: true,
    read: ({database, userId}) => countVcardRecipients(database, userId, excludedIds),
  });
}

export function useVcardRecipients(query: string): UseInfiniteQueryResult<VcardRecipient[]> {
  return useDatabasePages<VcardRecipient, VcardRecipientCursor>({
    key: ['vcardRecipients', query],
    tables: TABLES,
    isPreviousDataKept: true,
    read: (context, cursor) => listVcardRecipients(context, query, cursor),
  });
}
