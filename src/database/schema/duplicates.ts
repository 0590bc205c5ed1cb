export const DUPLICATES_SCHEMA: string[] = [
  `CREATE TABLE merges (
    id TEXT PRIMARY KEY,
    survivorId TEXT AS (document ->> 'survivorId') STORED,
    absorbedId TEXT AS (document ->> 'absorbedId') STORED,
    mergedAt INTEGER AS (document ->> 'mergedAt') STORED,
    document TEXT NOT NULL
  )`,
  'CREATE INDEX mergesBySurvivor ON merges (survivorId)',
  'CREATE INDEX mergesByAbsorbed ON merges (absorbedId)',
  'CREATE INDEX mergesByTime ON merges (mergedAt, id)',
];
