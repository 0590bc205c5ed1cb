import {type Contact, FALLBACK_KEY_PREFIX, MAX_MATCH_GROUP_SIZE} from '@pitchfolio/domain';
import type {Queryable} from '../database';
import {selectDocuments} from '../documents';

// A key is a match key, a tab (character 9) and a name key. See getDuplicateKeys.

function buildOwnContactIdQuery(keyCondition: string): string {
  return `SELECT contactId FROM contactKeys CROSS JOIN contactIndex USING (contactId)
    WHERE ownerId = ? AND ${keyCondition}
    ORDER BY contactKeys.key, contactId LIMIT ${MAX_MATCH_GROUP_SIZE + 1}`;
}

/** Returns those of `contactIds` that share a match key or wait in review. */
export async function selectIdsWithMatches(
  source: Queryable,
  contactIds: string[],
): Promise<Set<string>> {
  const rows = await source.query<{contactId: string}>(
    `WITH targets AS (SELECT value FROM json_each(?))
     SELECT contactId FROM contactKeys AS own
     WHERE contactId IN targets AND key NOT LIKE '${FALLBACK_KEY_PREFIX}%' AND EXISTS (
       SELECT 1 FROM contactKeys
       WHERE key >= substr(own.key, 1, instr(own.key, char(9)))
         AND key < substr(own.key, 1, instr(own.key, char(9)) - 1) || char(10)
         AND contactId != own.contactId
     )
     UNION SELECT firstId FROM possibleDuplicates WHERE firstId IN targets
     UNION SELECT secondId FROM possibleDuplicates WHERE secondId IN targets`,
    [JSON.stringify(contactIds)],
  );
  return new Set(rows.map(row => row.contactId));
}

/** Returns the contacts of `ownerId` with `matchKey`, cut to one more than MAX_MATCH_GROUP_SIZE. */
export function listContactsByMatchKey(
  source: Queryable,
  ownerId: string,
  matchKey: string,
): Promise<Contact[]> {
  return selectDocuments(
    source,
    'contacts',
    `WHERE id IN (${buildOwnContactIdQuery('key >= ? AND key < ?')})`,
    [ownerId, `${matchKey}\t`, `${matchKey}\n`],
  );
}

/** Returns the first contacts of `ownerId` that have each of `duplicateKeys`. */
export async function findContactsByDuplicateKeys(
  source: Queryable,
  ownerId: string,
  duplicateKeys: string[],
): Promise<Map<string, Contact[]>> {
  const rows = await source.query<{duplicateKey: string; document: string}>(
    `SELECT targets.value AS duplicateKey, document FROM json_each(?) AS targets
     CROSS JOIN contacts ON contacts.id IN (${buildOwnContactIdQuery('contactKeys.key = targets.value')})`,
    [JSON.stringify([...new Set(duplicateKeys)]), ownerId],
  );
  const contactsByKey = new Map<string, Contact[]>();
  for (const row of rows) {
    contactsByKey.set(row.duplicateKey, [
      ...(contactsByKey.get(row.duplicateKey) ?? []),
      JSON.parse(row.document),
    ]);
  }
  return contactsByKey;
}
