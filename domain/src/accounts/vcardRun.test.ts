import {userSchema} from '../model';
import {buildVcardMessage, getNextVcardRunTime, sendVcardsRequestSchema} from './vcardRun';

const DAY_MS = 86_400_000;
const SENDER = userSchema.parse({id: 'alex', ownerId: 'alex', name: 'Alex Moreno'});

it.each([
  [null, 0, null],
  [0, DAY_MS - 1, DAY_MS],
  [0, DAY_MS, null],
])('after a run at %p, gives at %p the next run time %p', (lastVcardRunAt, now, expectedTime) => {
  expect(getNextVcardRunTime({lastVcardRunAt}, now)).toBe(expectedTime);
});

it.each([
  ['Ana', 'Hi Ana,'],
  ['', 'Hello,'],
])('greets the first name %j with %j', (firstName, expectedGreeting) => {
  expect(buildVcardMessage(SENDER, firstName).text.split('\n')[0]).toBe(expectedGreeting);
});

it.each([
  ['Zdeněk Novák', 'Zdeněk Novák.vcf'],
  ['../"Alex"\n', 'Alex.vcf'],
  ['...', 'Contact.vcf'],
])('names the attachment of %j %j', (name, expectedFileName) => {
  expect(buildVcardMessage({...SENDER, name}, '').fileName).toBe(expectedFileName);
});

it('names the limit of excluded contacts', () => {
  const {error} = sendVcardsRequestSchema.safeParse({
    runId: 'run',
    excludedContactIds: Array(20_001).fill('id'),
  });

  expect(error?.issues[0].message).toBe('You can leave out up to 20,000 people.');
});
