import {CONTACT_RECORD_COLLECTIONS, type DocumentOf} from '@pitchfolio/domain';
import type {Queryable} from '../database';
import {selectCount, selectDocuments} from '../documents';
import {IS_MOVED_RECORD, ORIGINAL_CONTACT_ID} from '../schema/duplicates';

type RecordCollection = (typeof CONTACT_RECORD_COLLECTIONS)[number];

/** The records of one collection that have the same current and original contact. */
interface RecordGroup {
  collection: RecordCollection;
  contactId: string;
  originalId: string;
}

const WITH_TARGETS = 'WITH targets AS (SELECT value FROM json_each(?))';

/** Returns those of `contactIds` that took part in a merge or have several scheduled follow-ups. */
export async function selectRepairCandidateIds(
  source: Queryable,
  contactIds: string[],
): Promise<string[]> {
  const selections = [
    `SELECT id FROM contacts WHERE id IN targets
       AND (mergedIntoId IS NOT NULL OR json_array_length(document, '$.mergedFrom') > 0)`,
    'SELECT mergedIntoId FROM contacts WHERE mergedIntoId IN targets AND mergedIntoId IS NOT NULL',
    'SELECT survivorId FROM merges WHERE survivorId IN targets',
    `SELECT contactId FROM followUps WHERE contactId IN targets AND +state = 'scheduled'
       GROUP BY contactId HAVING count(*) > 1`,
    ...CONTACT_RECORD_COLLECTIONS.flatMap(table =>
      ['contactId', ORIGINAL_CONTACT_ID].map(
        column =>
          `SELECT ${column} FROM ${table} WHERE ${column} IN targets AND ${IS_MOVED_RECORD}`,
      ),
    ),
  ];
  const rows = await source.query<{id: string}>(
    `${WITH_TARGETS} SELECT DISTINCT id FROM (${selections.join(' UNION ALL ')})`,
    [JSON.stringify(contactIds)],
  );
  return rows.map(row => row.id).sort();
}

/** Returns the groups of records that are on `contactIds`, or that a merge moved from them. */
export function listRecordGroups(source: Queryable, contactIds: string[]): Promise<RecordGroup[]> {
  const selections = CONTACT_RECORD_COLLECTIONS.flatMap(table =>
    ['contactId IN targets', `${ORIGINAL_CONTACT_ID} IN targets AND ${IS_MOVED_RECORD}`].map(
      condition =>
        `SELECT '${table}' AS collection, contactId, ${ORIGINAL_CONTACT_ID} AS originalId
         FROM ${table} WHERE ${condition}`,
    ),
  );
  // Follow-ups come first, because a merge compares them in the transaction that moves them.
  return source.query(
    `${WITH_TARGETS} SELECT DISTINCT * FROM (${selections.join(' UNION ALL ')})
     ORDER BY collection != 'followUps'`,
    [JSON.stringify(contactIds)],
  );
}

export function listRecordsOfGroup(
  source: Queryable,
  group: RecordGroup,
  limit: number,
): Promise<DocumentOf<RecordCollection>[]> {
  return selectDocuments(
    source,
    group.collection,
    `WHERE contactId = ? AND ${ORIGINAL_CONTACT_ID} = ? LIMIT ?`,
    [group.contactId, group.originalId, limit],
  );
}

/** True when this phone's copy of one of `contactIds` is unreadable or has a denied edit. */
export async function hasDivergentContact(
  source: Queryable,
  contactIds: string[],
): Promise<boolean> {
  const rowCount = await selectCount(
    source,
    `${WITH_TARGETS} SELECT count(*) FROM (
       SELECT 1 FROM staleDocuments WHERE collection = 'contacts' AND documentId IN targets AND isUnreadable
       UNION ALL SELECT 1 FROM outbox WHERE documentId IN targets AND isDenied
     )`,
    [JSON.stringify(contactIds)],
  );
  return rowCount > 0;
}
