import uuid from 'react-native-uuid';

// Consecutive ids share a random prefix, so a bulk insert changes a few pages of each SQLite index
// instead of one for each row. The prefix is replaced often, which spreads the ids in Firestore.
const PREFIX_LENGTH = 4;
const IDS_PER_PREFIX = 256;

let prefix = '';
let createdCount = 0;

/** Returns a unique id. It comes from Math.random, so it is not a secret. */
export function createId(): string {
  const randomId = uuid.v4();
  if (createdCount % IDS_PER_PREFIX === 0) {
    prefix = randomId.slice(0, PREFIX_LENGTH);
  }
  createdCount += 1;
  return prefix + randomId.slice(PREFIX_LENGTH);
}
