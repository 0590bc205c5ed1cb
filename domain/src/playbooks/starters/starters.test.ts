import {composeMessage} from '../../sharing';
import {STARTER_PLAYBOOKS} from '.';

it('offers a general starter and five by industry', () => {
  expect(STARTER_PLAYBOOKS.map(starter => starter.industry)).toEqual([
    null,
    'Software',
    'Healthcare',
    'Financial services',
    'Manufacturing',
    'Logistics',
  ]);
});

describe.each(STARTER_PLAYBOOKS)('$name', ({items}) => {
  it('covers the five message types', () => {
    expect(items.map(item => item.kind)).toEqual(
      expect.arrayContaining(['pitch', 'video', 'thankyou', 'followup', 'request']),
    );
  });

  it('invents no link', () => {
    expect(JSON.stringify(items)).not.toMatch(/https?:|www\.|\.com/);
  });

  it('has only characters that keep an SMS in its short encoding', () => {
    expect(items.map(item => item.body).join('')).toMatch(/^[ -~\n]+$/);
  });

  it('leaves no gap for a contact without a name or a company', () => {
    const messages = items.map(item =>
      composeMessage(item, {senderName: 'Alex', mediaUrl: 'https://example.com/'}),
    );

    expect(messages.flatMap(message => [...message.unknownFields, ...message.emptyFields])).toEqual(
      [],
    );
  });
});
