export const SYNC_SCHEMA: string[] = [
  // AUTOINCREMENT: the server refuses a sequence number that it has seen before.
  `CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    transactionId TEXT NOT NULL,
    collection TEXT NOT NULL,
    documentId TEXT NOT NULL,
    operation TEXT NOT NULL,
    isDenied INTEGER NOT NULL DEFAULT 0,
    discardNotice TEXT,
    payload TEXT NOT NULL
  )`,
  'CREATE INDEX outboxByDocument ON outbox (documentId)',
  'CREATE INDEX deniedOutbox ON outbox (sequence) WHERE isDenied',
  `CREATE TABLE tombstones (
    collection TEXT NOT NULL,
    documentId TEXT NOT NULL,
    PRIMARY KEY (collection, documentId)
  ) WITHOUT ROWID`,
  // Documents behind the download cursor whose local copy may differ from the server's.
  `CREATE TABLE staleDocuments (
    collection TEXT NOT NULL,
    documentId TEXT NOT NULL,
    isUnreadable INTEGER NOT NULL,
    PRIMARY KEY (collection, documentId)
  ) WITHOUT ROWID`,
];
