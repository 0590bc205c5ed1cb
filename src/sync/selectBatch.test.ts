import type {OutboxEntry} from '../database/repositories/outbox';
import {selectBatch} from './selectBatch';

function buildTransaction(transactionId: string, entryCount: number, fields: object = {}) {
  return Array(entryCount).fill({
    transactionId,
    operation: 'create',
    payloadLength: 100,
    ...fields,
  }) as OutboxEntry[];
}

it('combines transactions of up to 128 writes in total', () => {
  expect(
    selectBatch([
      ...buildTransaction('a', 64),
      ...buildTransaction('b', 64),
      ...buildTransaction('c', 1),
    ]),
  ).toHaveLength(128);
});

it('takes a larger transaction whole and alone', () => {
  expect(selectBatch([...buildTransaction('a', 250), ...buildTransaction('b', 1)])).toHaveLength(
    250,
  );
});

it('splits a transaction that is larger than a batch', () => {
  expect(selectBatch(buildTransaction('a', 401))).toHaveLength(400);
});

it('counts a patch that removes an element as two writes', () => {
  const payload = {fields: {}, elements: {phones: {added: [], removed: ['1']}}};

  expect(selectBatch(buildTransaction('a', 300, {operation: 'update', payload}))).toHaveLength(200);
});

it('keeps a batch of long notes within the request size', () => {
  expect(selectBatch(buildTransaction('a', 100, {payloadLength: 50_000}))).toHaveLength(50);
});
