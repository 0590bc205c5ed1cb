/* eslint-disable no-bitwise */
import type {Queryable, Transaction} from '../database';
import {IN_LIST} from '../documents';
import {
  BLOCKS_PER_SEGMENT,
  type SearchableTable,
  TRIGRAM_BLOCK_SIZE,
  TRIGRAM_TABLES,
} from '../schema/trigrams';

// A substring index for search, because the phone's SQLite has no FTS5.

const TRIGRAM_LENGTH = 3;
const HASH_BITS_PER_CHARACTER = 5;
const HASH_COUNT = 1 << (TRIGRAM_LENGTH * HASH_BITS_PER_CHARACTER);
const MAX_LOOKUP_COUNT = 4;

/** Returns a hash of each trigram in `words`. A collision only adds a candidate. */
function getTrigrams(words: string[]): number[] {
  const trigrams: number[] = [];
  for (const word of words) {
    let hash = 0;
    for (let index = 0; index < word.length; index++) {
      // The shift removes a character from the hash once three more have followed it.
      hash = ((hash << HASH_BITS_PER_CHARACTER) ^ word.charCodeAt(index)) % HASH_COUNT;
      if (index >= TRIGRAM_LENGTH - 1) {
        trigrams.push(hash);
      }
    }
  }
  return trigrams;
}

/** Returns the rows of one block. Each is one number, which SQLite reads faster than a pair. */
function buildBlockRows(textsByBitIndex: Record<string, string>): number[] {
  const masks = new Int32Array(HASH_COUNT);
  const usedTrigrams: number[] = [];
  for (const [bitIndex, searchText] of Object.entries(textsByBitIndex)) {
    const rowBit = 1 << Number(bitIndex);
    getTrigrams(searchText.split(' ')).forEach(trigram => {
      if (masks[trigram] === 0) {
        usedTrigrams.push(trigram);
      }
      masks[trigram] |= rowBit;
    });
  }
  return usedTrigrams.map(trigram => masks[trigram] * HASH_COUNT + trigram);
}

const SELECT_SERIALIZED_ROWS = `
  SELECT blocks.key / ${BLOCKS_PER_SEGMENT} AS segment, packed.value % ${HASH_COUNT} AS trigram,
    CAST(blocks.key AS INTEGER) AS block, packed.value / ${HASH_COUNT} AS rowMask
  FROM json_each(?) AS blocks, json_each(blocks.value) AS packed WHERE true`;

/** Returns the parameter of SELECT_SERIALIZED_ROWS, or null when `table` has none of `ids`. */
async function serializeTrigramRows(
  source: Queryable,
  table: SearchableTable,
  ids: string[],
): Promise<string | null> {
  const blocks = await source.query<{block: number; textsJson: string}>(
    `SELECT rowId / ${TRIGRAM_BLOCK_SIZE} AS block,
       json_group_object(rowId % ${TRIGRAM_BLOCK_SIZE}, searchText) AS textsJson
     FROM ${table} WHERE ${table === 'contactIndex' ? 'contactId' : 'id'} ${IN_LIST} GROUP BY block`,
    [JSON.stringify(ids)],
  );
  const rowsByBlock = Object.fromEntries(
    blocks.map(({block, textsJson}) => [block, buildBlockRows(JSON.parse(textsJson))]),
  );
  return blocks.length > 0 ? JSON.stringify(rowsByBlock) : null;
}

/** Call it after storing the rows of the documents with `ids` in `table`. */
export async function insertTrigrams(
  transaction: Transaction,
  table: SearchableTable,
  ids: string[],
): Promise<void> {
  await transaction.write(
    TRIGRAM_TABLES[table],
    `INSERT INTO ${TRIGRAM_TABLES[table]} ${SELECT_SERIALIZED_ROWS}
     ON CONFLICT DO UPDATE SET rowMask = rowMask | excluded.rowMask`,
    [await serializeTrigramRows(transaction, table, ids)],
  );
}

/** Call it before replacing or deleting the rows of the documents with `ids` in `table`. */
export async function deleteTrigrams(
  transaction: Transaction,
  table: SearchableTable,
  ids: string[],
): Promise<void> {
  const rowsJson = await serializeTrigramRows(transaction, table, ids);
  if (!rowsJson) {
    return;
  }
  const trigramTable = TRIGRAM_TABLES[table];
  // Every row conflicts. As an UPDATE ... FROM, SQLite would scan the segment instead of seeking.
  await transaction.write(
    trigramTable,
    `INSERT INTO ${trigramTable} ${SELECT_SERIALIZED_ROWS}
     ON CONFLICT DO UPDATE SET rowMask = rowMask & ~excluded.rowMask`,
    [rowsJson],
  );
  await transaction.write(
    trigramTable,
    `DELETE FROM ${trigramTable} WHERE rowMask = 0
     AND (segment, trigram, block) IN (SELECT segment, trigram, block FROM (${SELECT_SERIALIZED_ROWS}))`,
    [rowsJson],
  );
}

/** Returns up to `limit` blocks that have all of `trigrams`, each with the mask of the rows that do. */
async function selectCommonMasks(
  source: Queryable,
  table: SearchableTable,
  trigrams: number[],
  limit: number,
): Promise<{blocks: number[]; masks: number[]}> {
  const aliases = trigrams.map((_, index) => `trigram${index}`);
  const joins = aliases.map(
    alias => `CROSS JOIN ${TRIGRAM_TABLES[table]} AS ${alias}
      ON ${alias}.segment = segments.segment AND ${alias}.trigram = ? AND ${alias}.block = trigram0.block`,
  );
  const [row] = await source.query<{blocks: string; masks: string}>(
    `WITH RECURSIVE segments (segment) AS (
       SELECT max(rowId) / ${TRIGRAM_BLOCK_SIZE * BLOCKS_PER_SEGMENT} FROM ${table}
       UNION ALL SELECT segment - 1 FROM segments WHERE segment > 0
     )
     SELECT json_group_array(block) AS blocks, json_group_array(commonMask) AS masks FROM (
       SELECT trigram0.block, ${aliases.map(alias => `${alias}.rowMask`).join(' & ')} AS commonMask
       FROM segments ${joins.join(' ')} WHERE commonMask LIMIT ${limit}
     )`,
    trigrams,
  );
  return {blocks: JSON.parse(row.blocks), masks: JSON.parse(row.masks)};
}

/**
 * Returns the `rowId` of every row of `table` that may contain all of `terms`, or null when they
 * are too short for the index or more than `maxCount` rows may.
 */
export async function findCandidateRowIds(
  source: Queryable,
  table: SearchableTable,
  terms: string[],
  maxCount: number,
): Promise<number[] | null> {
  const trigrams = getTrigrams(terms);
  if (trigrams.length === 0) {
    return null;
  }
  // Each trigram costs a lookup in every block, and adjacent ones select much the same rows.
  const lastIndex = trigrams.length - 1;
  const spacedTrigrams = trigrams
    .filter((_, index) => index === 0 || (lastIndex - index) % TRIGRAM_LENGTH === 0)
    .slice(0, MAX_LOOKUP_COUNT);
  const {blocks, masks} = await selectCommonMasks(source, table, spacedTrigrams, maxCount + 1);

  const rowIds: number[] = [];
  for (let index = 0; index < blocks.length; index++) {
    for (let mask = masks[index]; mask !== 0; mask &= mask - 1) {
      const lowestBitIndex = 31 - Math.clz32(mask & -mask);
      rowIds.push(blocks[index] * TRIGRAM_BLOCK_SIZE + lowestBitIndex);
    }
    if (rowIds.length > maxCount) {
      return null;
    }
  }
  return rowIds;
}
