import uuid from 'react-native-uuid';

/** Returns a unique id. It comes from Math.random, so it is not a secret. */
export function createId(): string {
  return uuid.v4();
}
