import {isDeepStrictEqual} from 'node:util';
import {InputError} from '@pitchfolio/domain';
import {MAX_COMMIT_DELAY_MS} from '../../../src/sync/downloadState';
import {syncClients, type TestClient} from '../../support/testClient';
import {waitUntil} from '../../support/waitUntil';
import {readLocalDocuments} from './documents';
import {readPhoneData} from './invariants';
import type {OperationLog} from './operationLog';
import {addContact, type OperationInput, OPERATIONS, selectItem} from './operations';

export interface Step {
  phoneChoice: number;
  operation: keyof typeof OPERATIONS;
  contactChoice: number;
  choice: number;
  /** `connect` does not wait, so the phone's sync overlaps the next steps or is cut short by them. */
  networkEvent: 'stayOffline' | 'connect' | 'sync' | 'restart';
}

async function runOperation(step: Step, input: Omit<OperationInput, 'contact'>) {
  const cards = (await readLocalDocuments(input.phone, 'contacts'))
    .filter(contact => !contact.mergedIntoId)
    .sort((first, second) => first.createdAt - second.createdAt);
  const contact = selectItem(cards, step.contactChoice);
  try {
    await (contact ? OPERATIONS[step.operation]({...input, contact}) : addContact(input));
  } catch (error) {
    // The app refuses some steps, such as undoing a merge that is already undone.
    if (!(error instanceof InputError)) {
      throw error;
    }
  }
}

/** Runs `steps`. A restart replaces the phone in `phones`. */
export async function runSequence(
  phones: TestClient[],
  steps: [number, Step][],
  log: OperationLog,
) {
  for (const [stepNumber, step] of steps) {
    const phoneIndex = step.phoneChoice % phones.length;
    const phone = phones[phoneIndex];
    // The log describes the card that the user saw, so no download may change it mid-operation.
    phone.adapters.network.setOnline(false);
    await runOperation(step, {phone, log, stepNumber, choice: step.choice});

    phone.adapters.network.setOnline(step.networkEvent !== 'stayOffline');
    if (step.networkEvent === 'sync') {
      await syncClients(phone);
    } else if (step.networkEvent === 'restart') {
      phones[phoneIndex] = await phone.restart();
    }
  }
}

async function hasUnsentEmail(phone: TestClient) {
  return (await readLocalDocuments(phone, 'shares')).some(
    ({status}) => status === 'queued' || status === 'sending',
  );
}

/** Syncs all phones until no email is waiting and a whole round has changed nothing. */
export async function syncUntilStable(phones: TestClient[]) {
  phones.forEach(phone => phone.adapters.network.setOnline(true));
  await waitUntil(async () => {
    if (
      phones.some(phone => phone.sync.getStatus().state !== 'synced') ||
      (await hasUnsentEmail(phones[0]))
    ) {
      return false;
    }
    const dataBefore = await Promise.all(phones.map(readPhoneData));
    await Promise.all(phones.map(phone => syncClients(phone)));
    return isDeepStrictEqual(dataBefore, await Promise.all(phones.map(readPhoneData)));
  }, 2 * MAX_COMMIT_DELAY_MS);
}
