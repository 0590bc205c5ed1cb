// A 16 MB cache and a 4 MB log. The log stays short, because a start after a kill reads all of it.
export const INTERACTIVE_PRAGMAS = [
  'PRAGMA cache_size = -16000',
  'PRAGMA wal_autocheckpoint = 1000',
];

// A 48 MB cache and a 40 MB log, so that a checkpoint copies a page once for many commits.
export const BULK_PRAGMAS = ['PRAGMA cache_size = -48000', 'PRAGMA wal_autocheckpoint = 10000'];

export const TRUNCATE_LOG_PRAGMA = 'PRAGMA wal_checkpoint(TRUNCATE)';

export const INITIAL_PRAGMAS = [
  // The file has one connection, so it needs no shared memory and no lock for each statement.
  'PRAGMA locking_mode = EXCLUSIVE',
  'PRAGMA journal_mode = WAL',
  // A commit lost to a power cut would make the outbox reuse an uploaded sequence number.
  'PRAGMA synchronous = FULL',
  'PRAGMA secure_delete = ON',
  'PRAGMA temp_store = MEMORY',
  ...INTERACTIVE_PRAGMAS,
];
