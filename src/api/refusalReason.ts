/** Returns the `details.reason` of an error thrown by a function, and null for other errors. */
export function getRefusalReason(error: unknown): string | null {
  const {details} = (error ?? {}) as {details?: {reason?: string}};
  return details?.reason ?? null;
}
