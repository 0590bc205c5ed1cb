import type {OutboxEntry} from '../database/repositories/outbox';

export const MAX_BATCH_WRITE_COUNT = 400;

// Building a batch blocks the UI, so transactions are combined only up to this size.
const MAX_COMBINED_WRITE_COUNT = 128;

// A request can hold 10 MiB, and a character can take three bytes.
const MAX_BATCH_PAYLOAD_LENGTH = 2_500_000;

function countWrites(entry: OutboxEntry): number {
  const hasRemovals =
    entry.operation === 'update' &&
    Object.values(entry.payload.elements).some(change => change.removed.length > 0);
  return hasRemovals ? 2 : 1;
}

/**
 * Returns the leading whole transactions of `entries` that fit one batch. Only a transaction that
 * is larger than a batch by itself is split.
 */
export function selectBatch(entries: OutboxEntry[]): OutboxEntry[] {
  let writeCount = 0;
  let payloadLength = 0;
  for (const [index, entry] of entries.entries()) {
    writeCount += countWrites(entry);
    payloadLength += entry.payloadLength;
    const isFirstTransaction = entry.transactionId === entries[0].transactionId;
    const maxWriteCount = isFirstTransaction ? MAX_BATCH_WRITE_COUNT : MAX_COMBINED_WRITE_COUNT;
    if (writeCount > maxWriteCount || payloadLength > MAX_BATCH_PAYLOAD_LENGTH) {
      const transactionStartIndex = entries.findIndex(
        other => other.transactionId === entry.transactionId,
      );
      return entries.slice(
        0,
        transactionStartIndex > 0 ? transactionStartIndex : Math.max(index, 1),
      );
    }
  }
  return entries;
}
