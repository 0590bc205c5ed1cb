/** The bits that JavaScript's bitwise operators have besides the sign. */
export const TRIGRAM_BLOCK_SIZE = 31;
export const BLOCKS_PER_SEGMENT = 8;

/** The trigram index of each table that has the columns `rowId` and `searchText`. */
export const TRIGRAM_TABLES = {
  contactIndex: 'contactTrigrams',
  history: 'historyTrigrams',
  notes: 'noteTrigrams',
};

export type SearchableTable = keyof typeof TRIGRAM_TABLES;

// Bit n of `rowMask` is set when row n of `block` has a trigram with the hash `trigram`. A segment
// is a run of blocks. It leads the key, so that an import writes only the last pages of the table,
// and a search seeks once in each.
export const TRIGRAMS_SCHEMA: string[] = Object.values(TRIGRAM_TABLES).map(
  trigramTable => `CREATE TABLE ${trigramTable} (
    segment INTEGER NOT NULL,
    trigram INTEGER NOT NULL,
    block INTEGER NOT NULL,
    rowMask INTEGER NOT NULL,
    PRIMARY KEY (segment, trigram, block)
  ) WITHOUT ROWID`,
);
