export const DEVICE_STATE_SCHEMA: string[] = [
  'CREATE TABLE deviceState (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  'CREATE TABLE drafts (key TEXT PRIMARY KEY, contactId TEXT NOT NULL, refId TEXT, value TEXT NOT NULL)',
];
