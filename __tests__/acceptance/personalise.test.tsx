import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createNote} from '../../src/services/notes/createNote';
import {createAiMarker, listAiRequests, scriptAiReply} from '../support/aiEndpoint';
import {renderComposer} from '../support/composer';
import {pressButton, pressControl} from '../support/renderApp';

const ITEM_TEXT = 'Hi Ana, here is the demo.';
const FORMAL_TEXT = 'Dear Ana, I am pleased to share the demo.';

async function renderMessage(hasAiConsent = true) {
  const marker = createAiMarker();
  const app = await renderComposer({
    profile: {hasAiConsent},
    contact: {lastName: marker},
    prepare: (client, contact) => createNote(client, contact.id, 'Wants a pilot'),
  });
  await pressButton(/^Short demo/);
  return {...app, marker};
}

async function listSentNotes(marker: string) {
  const requests = await listAiRequests(marker);
  return requests.map(request => JSON.parse(request.body.messages[1].content).notes);
}

async function rewriteFormally() {
  await pressButton(/^More formal/);
  await screen.findByDisplayValue(FORMAL_TEXT);
}

it('asks for consent before the first rewrite', async () => {
  await renderMessage(false);

  await pressButton('AI personalise');
  await pressButton('Allow');
  await pressButton(/^More formal/);

  expect(await screen.findByDisplayValue(FORMAL_TEXT)).toBeOnTheScreen();
});

it('sends notes only on request', async () => {
  const {marker} = await renderMessage();
  await pressButton('AI personalise');
  await rewriteFormally();

  await pressButton('AI personalise');
  await pressControl('switch', 'Use my recent notes');
  await pressButton(/^Warmer/);

  await waitFor(async () => expect(await listSentNotes(marker)).toEqual([[], ['Wants a pilot']]));
});

it('keeps typing that is newer than the reply', async () => {
  await renderMessage();
  await pressButton('AI personalise');

  fireEvent.press(await screen.findByRole('button', {name: /^Warmer/}));
  fireEvent.changeText(screen.getByLabelText('Message'), 'Typed meanwhile');

  await screen.findByText(/we kept your version/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Typed meanwhile');
});

it('keeps the text and its undo when a later rewrite fails', async () => {
  const {marker} = await renderMessage();
  await pressButton('AI personalise');
  await rewriteFormally();
  await scriptAiReply(marker, {content: 'Dear Ana, I', finishReason: 'length'});

  await pressButton('AI personalise');
  await pressButton(/^Shorter/);
  await screen.findByText('The rewrite was cut off. Your text is unchanged.');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(FORMAL_TEXT);
  await pressButton('Undo rewrite');

  expect(await screen.findByDisplayValue(ITEM_TEXT)).toBeOnTheScreen();
});

it('disables AI personalise offline, with the reason', async () => {
  const {adapters} = await renderMessage();

  adapters.network.setOnline(false);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'AI personalise'})).toBeDisabled();
});
