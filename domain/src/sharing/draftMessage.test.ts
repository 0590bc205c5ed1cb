import {EMPTY_CONTACT_DETAILS} from '../contacts';
import {type Channel, type PlaybookItem, userSchema} from '../model';
import {buildDraftMessage, type MessageEdits} from './draftMessage';

const ITEM: PlaybookItem = {
  id: 'item',
  ownerId: 'user',
  playbookId: 'playbook',
  kind: 'pitch',
  title: 'Deck',
  subject: 'For {{org}}',
  body: 'Hi {{firstName}}',
  mediaUrl: null,
  position: 0,
};

function buildMessage(edits: MessageEdits, item = ITEM, channel: Channel = 'email') {
  const contact = {...EMPTY_CONTACT_DETAILS, firstName: 'Ana'};
  const sender = userSchema.parse({id: 'user', ownerId: 'user'});
  return buildDraftMessage({item, edits, channel}, contact, sender);
}

it.each([
  [{}, false],
  [{text: 'Hi Ana'}, false],
  [{text: 'Hello Ana'}, true],
  [{subject: ''}, true],
  [{mediaUrl: 'https://x.example/deck'}, true],
])('for the edits %j, isEdited is %s', (edits, isEdited) => {
  expect(buildMessage(edits).isEdited).toBe(isEdited);
});

it.each([
  ['pitch', {}, true],
  ['thankyou', {}, false],
  ['pitch', {mediaUrl: 'https://x.example/deck'}, false],
  ['pitch', {text: 'See https://x.example/deck'}, false],
] as const)(
  'for a %s item with the edits %j, isLinkMissing is %s',
  (kind, edits, isLinkMissing) => {
    expect(buildMessage(edits, {...ITEM, kind}).isLinkMissing).toBe(isLinkMissing);
  },
);

it('adds the link to edited text', () => {
  const message = buildMessage({text: 'Look '}, {...ITEM, mediaUrl: 'https://x.example/deck'});

  expect(message).toMatchObject({text: 'Look ', finalText: 'Look\nhttps://x.example/deck'});
});

it.each([
  ['email', ['org']],
  ['sms', []],
] as const)('for %s, warns of the empty fields %j', (channel, emptyFields) => {
  expect(buildMessage({}, ITEM, channel).emptyFields).toEqual(emptyFields);
});

it('warns of a placeholder that the user typed', () => {
  expect(buildMessage({text: 'Hi {{lastName}}'}).typedPlaceholders).toEqual(['{{lastName}}']);
});
