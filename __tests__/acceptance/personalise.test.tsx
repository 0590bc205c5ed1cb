import {fireEvent, screen} from '@testing-library/react-native';
import {createNote} from '../../src/services/notes/createNote';
import {createAiMarker, listAiRequests, scriptAiReply} from '../support/aiEndpoint';
import {renderComposer} from '../support/composer';
import {pressButton, pressControl} from '../support/renderApp';

const ITEM_TEXT = 'Hi Ana, here is the demo.';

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

it('asks for consent, rewrites without notes, and restores the text in one tap', async () => {
  const {marker} = await renderMessage(false);

  await pressButton('AI personalise');
  await pressButton('Allow');
  await pressButton(/^More formal/);
  await screen.findByDisplayValue('Dear Ana, I am pleased to share the demo.');
  await pressButton('Undo rewrite');

  expect(await screen.findByDisplayValue(ITEM_TEXT)).toBeOnTheScreen();
  expect(await listSentNotes(marker)).toEqual([[]]);
});

it('sends notes on request, and keeps typing that is newer than the reply', async () => {
  const {marker} = await renderMessage();
  await pressButton('AI personalise');
  await pressControl('switch', 'Use my recent notes');

  fireEvent.press(await screen.findByRole('button', {name: /^Warmer/}));
  fireEvent.changeText(screen.getByLabelText('Message'), 'Typed meanwhile');

  await screen.findByText(/we kept your version/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Typed meanwhile');
  expect(await listSentNotes(marker)).toEqual([['Wants a pilot']]);
});

it('says why a rewrite failed or is unavailable, and keeps the text', async () => {
  const {adapters, marker} = await renderMessage();
  await scriptAiReply(marker, {content: 'Dear Ana, I', finishReason: 'length'});

  await pressButton('AI personalise');
  await pressButton(/^Shorter/);
  await screen.findByText('The rewrite was cut off. Your text is unchanged.');
  adapters.network.setOnline(false);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'AI personalise'})).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(ITEM_TEXT);
});
