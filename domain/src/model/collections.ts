import {z} from 'zod';
import {contactSchema} from './contact';
import {historyItemSchema} from './historyItem';
import {listSchema} from './list';
import {mergeSchema} from './merge';
import {playbookItemSchema, playbookSchema} from './playbook';
import {emailScoreSchema, SHARE_SERVER_FIELDS, shareSchema} from './share';
import {actionSchema, followUpSchema, noteSchema} from './tasks';
import {USER_SERVER_FIELDS, userSchema} from './user';

/**
 * The synced Firestore collections. A stored document has these fields without `id`, plus a
 * server-set `syncedAt`. A deleted one is the tombstone `{ownerId, isDeleted: true, syncedAt}`.
 */
export const COLLECTION_SCHEMAS = {
  users: userSchema,
  contacts: contactSchema,
  playbooks: playbookSchema,
  playbookItems: playbookItemSchema,
  lists: listSchema,
  followUps: followUpSchema,
  actions: actionSchema,
  notes: noteSchema,
  shares: shareSchema,
  history: historyItemSchema,
  merges: mergeSchema,
  emailScores: emailScoreSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;

export type DocumentOf<Name extends CollectionName> = z.infer<(typeof COLLECTION_SCHEMAS)[Name]>;

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

const compiledSchemas: Partial<Record<CollectionName, z.ZodType>> = {};

/** Returns the schema of `collection`, compiled on first use because bulk work validates each row. */
export function getCompiledSchema<Name extends CollectionName>(
  collection: Name,
): z.ZodType<DocumentOf<Name>> {
  compiledSchemas[collection] ??= z.compile(COLLECTION_SCHEMAS[collection]);
  return compiledSchemas[collection] as z.ZodType<DocumentOf<Name>>;
}

/** The collections whose documents extend ContactRecord. */
export const CONTACT_RECORD_COLLECTIONS = ['history', 'notes', 'actions', 'followUps'] as const;

/** Fields that only the server writes. A phone leaves them out of its uploads. */
export const SERVER_FIELDS: Partial<Record<CollectionName, string[]>> = {
  users: USER_SERVER_FIELDS,
  shares: SHARE_SERVER_FIELDS,
};
