const POLL_INTERVAL_MS = 25;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(getValue: () => Value | Promise<Value>, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  // Created before the first await, so that its stack names the caller.
  const timeoutError = new Error(`The condition was still falsy after ${timeoutMs} ms`);
  for (;;) {
    const value = await getValue();
    if (value) {
      return value;
    }
    if (Date.now() > deadline) {
      throw timeoutError;
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
