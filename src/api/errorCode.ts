/** Returns the code of a Firebase error, such as `functions/not-found`, and null for other errors. */
export function getErrorCode(error: unknown): string | null {
  const {name, code} = (error ?? {}) as {name?: string; code?: string};
  return name === 'FirebaseError' && code ? code : null;
}
