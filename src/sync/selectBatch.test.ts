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

it('takes transactions of 400 writes in total', () => {
  expect(
    selectBatch([
      ...buildTransaction('a', 200),
      ...buildTransaction('b', 200),
      ...buildTransaction('c', 1),
    ]),
  ).toHaveLength(400);
});

it('leaves out a transaction that does not fit whole', () => {
  expect(selectBatch([...buildTransaction('a', 250), ...buildTransaction('b', 151)])).toHaveLength(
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
