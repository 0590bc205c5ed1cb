import fc from 'fast-check';
import {createTestAccount} from '../support/server';
import {createTestClient} from '../support/testClient';
import {
  findDanglingReferences,
  findExtraFollowUps,
  findMisdeliveredShares,
  findMissingData,
  findResurrectedData,
  readPhoneData,
  readServerData,
} from './support/invariants';
import {createOperationLog} from './support/operationLog';
import {runSequence, type Step, syncUntilStable} from './support/runSequence';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 4);
const FIRST_SEED = Number(process.env.SYNC_SEED ?? 1);
const SEQUENCE_TIMEOUT_MS = 180_000;

const OPERATION_WEIGHTS: Record<Step['operation'], number> = {
  addContact: 8,
  editTitle: 1,
  addPhoneNumber: 3,
  addEmail: 2,
  removePhoneNumber: 2,
  deleteContact: 2,
  undoMerge: 4,
  addNote: 4,
  deleteNote: 1,
  addToList: 4,
  removeFromList: 1,
  deleteList: 1,
  scheduleFollowUp: 4,
  reassignFollowUp: 1,
  shareByEmail: 2,
};

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  phoneChoice: fc.nat(5),
  operation: fc.oneof(
    ...Object.entries(OPERATION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name as Step['operation']),
      weight,
    })),
  ),
  contactChoice: fc.nat(59),
  choice: fc.nat(59),
  networkEvent: fc.oneof(
    {arbitrary: fc.constant('stayOffline'), weight: 10},
    {arbitrary: fc.constant('sync'), weight: 6},
    {arbitrary: fc.constant('connect'), weight: 3},
    {arbitrary: fc.constant('restart'), weight: 1},
  ),
});

async function checkSequence(phoneCount: number, steps: Step[]) {
  const account = await createTestAccount();
  const phones = await Promise.all(
    Array.from({length: phoneCount}, () => createTestClient(account)),
  );
  const log = createOperationLog();

  await runSequence(phones, steps, log);
  await syncUntilStable(phones);

  const serverData = await readServerData(account.userId);
  for (const phone of phones) {
    expect(await readPhoneData(phone)).toEqual(serverData);
  }
  expect({
    missing: findMissingData(serverData, log),
    resurrected: findResurrectedData(serverData, log),
    dangling: findDanglingReferences(serverData),
    extraFollowUps: findExtraFollowUps(serverData),
    misdelivered: await findMisdeliveredShares(serverData, log),
  }).toEqual({missing: [], resurrected: [], dangling: [], extraFollowUps: [], misdelivered: []});
}

// Each sequence has its own seed, so that SYNC_SEED repeats a failing one first.
it.each(Array.from({length: SEQUENCE_COUNT}, (_, index) => FIRST_SEED + index))(
  'converges without loss for seed %i',
  seed =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({min: 2, max: 3}),
        fc.array(stepArbitrary, {minLength: 20, maxLength: 40}),
        checkSequence,
      ),
      {seed, numRuns: 1, unbiased: true, endOnFailure: true, includeErrorInReport: true},
    ),
  SEQUENCE_TIMEOUT_MS,
);
