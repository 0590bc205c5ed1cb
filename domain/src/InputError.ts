import type {z} from 'zod';

/** A refused request. `message` is written for the user and is shown unchanged. */
export class InputError extends Error {
  name = 'InputError';
}

/** Returns `input` as parsed by `schema`, or throws an InputError with the first issue. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new InputError(result.error.issues[0].message);
  }
  return result.data;
}
