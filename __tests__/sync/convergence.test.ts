import fc from 'fast-check';
import {createTestAccount} from '../support/server';
import {createTestClient, syncClients} from '../support/testClient';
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
// These steps create the data that all phones start with and then edit concurrently.
const SINGLE_PHONE_STEP_COUNT = 7;
const SEQUENCE_TIMEOUT_MS = 180_000;

// The property needs no listener, and a repeat could hide a race in the app.
jest.retryTimes(0);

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
    {arbitrary: fc.constant('stayOffline'), weight: 30},
    {arbitrary: fc.constant('sync'), weight: 6},
    {arbitrary: fc.constant('connect'), weight: 2},
    {arbitrary: fc.constant('restart'), weight: 1},
  ),
});

async function checkSequence(phoneCount: number, steps: Step[]) {
  const account = await createTestAccount();
  const phones = [await createTestClient(account)];
  const log = createOperationLog();
  const numberedSteps = [...steps.entries()];

  await runSequence(phones, numberedSteps.slice(0, SINGLE_PHONE_STEP_COUNT), log);
  phones[0].adapters.network.setOnline(true);
  await syncClients(phones[0]);
  while (phones.length < phoneCount) {
    phones.push(await createTestClient(account));
  }
  await runSequence(phones, numberedSteps.slice(SINGLE_PHONE_STEP_COUNT), log);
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
        fc.array(stepArbitrary, {minLength: 22, maxLength: 30}),
        checkSequence,
      ),
      {seed, numRuns: 1, unbiased: true, endOnFailure: true, includeErrorInReport: true},
    ),
  SEQUENCE_TIMEOUT_MS,
);
