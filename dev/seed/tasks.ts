import type {Action} from '@pitchfolio/domain';
import {addHours, startOfHour} from 'date-fns';
import {createAction} from '../../src/services/actions/createAction';
import {scheduleFollowUp} from '../../src/services/followUps/scheduleFollowUp';
import {createNote} from '../../src/services/notes/createNote';
import {cancelAction, completeTask} from '../../src/services/tasks/closeTask';
import type {SeedContext, SeedStep} from './runner/types';

/** Days are offsets from today. A task that is due today is due in `dueHour` hours instead. */
interface SeedTask {
  name: string;
  text: string;
  createdDay: number;
  dueDay: number;
  dueHour: number;
  state?: 'done' | 'cancelled';
}

/** In order of creation, so that a contact's later follow-up resets the earlier one. */
const FOLLOW_UPS: SeedTask[] = [
  {
    name: 'Daniel Okafor',
    text: 'Book the demo',
    createdDay: -27,
    dueDay: -20,
    dueHour: 15,
    state: 'done',
  },
  {
    name: 'Daniel Okafor',
    text: 'Ask who else should join the demo',
    createdDay: -13,
    dueDay: 4,
    dueHour: 10,
  },
  {
    name: 'Luis Ortega',
    text: 'See how the peak season went',
    createdDay: -22,
    dueDay: 12,
    dueHour: 11,
  },
  {
    name: 'Marta Lindqvist',
    text: 'Ask about the pilot budget',
    createdDay: -9,
    dueDay: -2,
    dueHour: 10,
  },
  {
    name: 'Sofia Rossi',
    text: 'Go through the delivery windows',
    createdDay: -10,
    dueDay: -1,
    dueHour: 16,
    state: 'done',
  },
  {name: 'Wade Larsen', text: '', createdDay: -8, dueDay: 5, dueHour: 9},
  {name: 'Elena Petrova', text: 'Confirm the plant visit', createdDay: -6, dueDay: 1, dueHour: 10},
  {
    name: 'Priya Raman',
    text: 'Check in on the security review',
    createdDay: -4,
    dueDay: 0,
    dueHour: 5,
  },
  {
    name: 'Daniel Okafor',
    text: 'Send pricing after the demo',
    createdDay: -2,
    dueDay: 0,
    dueHour: 2,
  },
];

const ACTIONS: Record<Action['direction'], SeedTask[]> = {
  taken: [
    {
      name: 'Daniel Okafor',
      text: 'Set up a trial workspace',
      createdDay: -13,
      dueDay: -8,
      dueHour: 12,
      state: 'done',
    },
    {name: 'Daniel Okafor', text: 'Send the revised quote', createdDay: -2, dueDay: 3, dueHour: 9},
  ],
  given: [
    {
      name: 'Daniel Okafor',
      text: 'Export the old route plans',
      createdDay: -20,
      dueDay: -14,
      dueHour: 9,
      state: 'cancelled',
    },
    {name: 'Hugo Marchand', text: 'Return the signed NDA', createdDay: -1, dueDay: 8, dueHour: 14},
  ],
};

/** Day offset, contact name and text. */
const NOTES: [number, string, string][] = [
  [
    -27,
    'Daniel Okafor',
    'Runs 140 trucks from three depots. Dispatch still lives in spreadsheets, and late loads cost them two accounts last year.',
  ],
  [
    -18,
    'Priya Raman',
    'Needs single sign-on and an audit log before any pilot. Ethan runs the security review.',
  ],
  [
    -15,
    'Hugo Marchand',
    'Will not discuss volumes until the NDA is signed. Prefers email to calls.',
  ],
  [-3, 'Marta Lindqvist', 'Wants a pilot in two clinics'],
  [
    -2,
    'Daniel Okafor',
    'Demo went well. He liked the late-load alerts most.\n\nGrace wants to try the dispatch board for a week, and Victor signs anything over $50,000.',
  ],
];

/** Sets the clock to the creation of `task`, and returns its contact and due time. */
async function prepareTask(
  seed: SeedContext,
  task: SeedTask,
): Promise<{contactId: string; dueAt: number}> {
  const contact = await seed.getContact(task.name);
  const dueBase = task.dueDay === 0 ? startOfHour(seed.now) : seed.getTime(task.dueDay, '00:00');
  seed.setTime(seed.getTime(task.createdDay, '11:45'));
  return {contactId: contact.id, dueAt: addHours(dueBase, task.dueHour).getTime()};
}

async function seedFollowUp(seed: SeedContext, task: SeedTask): Promise<void> {
  const {contactId, dueAt} = await prepareTask(seed, task);
  const {id} = await scheduleFollowUp(seed.seller, contactId, {dueAt, note: task.text});
  if (task.state === 'done') {
    seed.setTime(addHours(dueAt, 1).getTime());
    await completeTask(seed.seller, 'followUps', id);
  }
}

async function seedAction(
  seed: SeedContext,
  direction: Action['direction'],
  task: SeedTask,
): Promise<void> {
  const {contactId, dueAt} = await prepareTask(seed, task);
  const {id} = await createAction(seed.seller, {direction, contactId, dueAt, title: task.text});
  seed.setTime(addHours(dueAt, 1).getTime());
  if (task.state === 'done') {
    await completeTask(seed.seller, 'actions', id);
  }
  if (task.state === 'cancelled') {
    await cancelAction(seed.seller, id);
  }
}

export const seedStep: SeedStep = {
  order: 50,
  async run(seed) {
    for (const task of FOLLOW_UPS) {
      await seedFollowUp(seed, task);
    }
    for (const direction of ['taken', 'given'] as const) {
      for (const task of ACTIONS[direction]) {
        await seedAction(seed, direction, task);
      }
    }
    for (const [dayOffset, name, body] of NOTES) {
      seed.setTime(seed.getTime(dayOffset, '11:30'));
      await createNote(seed.seller, (await seed.getContact(name)).id, body);
    }
  },
};
