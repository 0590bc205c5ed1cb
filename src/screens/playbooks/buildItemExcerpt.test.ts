import {buildItemExcerpt} from './buildItemExcerpt';

it.each([
  ['Hi {{firstName}},\n\nHere is the deck.\n\n{{senderName}}', 'Here is the deck. [My name]'],
  ['Hi {{firstName}}, here is the deck.', 'Hi [First name], here is the deck.'],
  ['Thank you.\nSpeak soon,\nAlex', 'Thank you. Speak soon, Alex'],
  ['Hi {{firstName}},\n', 'Hi [First name],'],
])('shortens %j to %j', (body, expectedExcerpt) => {
  expect(buildItemExcerpt(body)).toBe(expectedExcerpt);
});
