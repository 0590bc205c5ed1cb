export const USERS_SCHEMA: string[] = [
  `CREATE TABLE users (
    id TEXT PRIMARY KEY,
    document TEXT NOT NULL
  )`,
];
