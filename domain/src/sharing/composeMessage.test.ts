import {composeMessage} from './composeMessage';
import {buildMergeValues, MERGE_FIELDS} from './mergeFields';

const MEDIA_URL = 'https://example.com/deck';
const ITEM = {title: 'Pitch deck', subject: null, body: 'Hello', mediaUrl: MEDIA_URL};

describe('composeMessage', () => {
  it.each([
    ['Have a look', `Have a look\n${MEDIA_URL}`],
    ['', MEDIA_URL],
    ['See {{mediaUrl}} today', `See ${MEDIA_URL} today`],
    ['See {{mediaUrl}}.', `See ${MEDIA_URL}.`],
    [`The deck (${MEDIA_URL}/) is ready`, `The deck (${MEDIA_URL}/) is ready`],
    ['See example.com/deck', 'See example.com/deck'],
    [`Was ${MEDIA_URL}-2025`, `Was ${MEDIA_URL}-2025\n${MEDIA_URL}`],
  ])('includes the link once for the body %j', (body, expectedText) => {
    expect(composeMessage({...ITEM, body}, {mediaUrl: MEDIA_URL}).text).toBe(expectedText);
  });

  it('uses the title when the item has no subject', () => {
    expect(composeMessage(ITEM, {}).subject).toBe('Pitch deck');
  });

  it('keeps the subject on one line', () => {
    const message = composeMessage({...ITEM, subject: 'For {{org}}'}, {org: "St Anne's\r\nTrust"});

    expect(message.subject).toBe("For St Anne's Trust");
  });

  it('reports the blank fields of the subject and the body together', () => {
    const item = {...ITEM, subject: '{{org}} {{city}}', body: '{{org}} {{title}}'};

    expect(composeMessage(item, {})).toMatchObject({
      unknownFields: ['city'],
      emptyFields: ['org', 'title'],
    });
  });

  it('fills every merge field from the contact and the sender', () => {
    const values = buildMergeValues(
      {firstName: 'Ana', lastName: 'Reed', org: 'Acme', title: 'CTO', industry: 'Retail'},
      {name: 'Alex', title: 'AE', org: 'Brightline', phones: ['555'], emails: [], email: 'a@b.co'},
      MEDIA_URL,
    );
    const body = MERGE_FIELDS.map(field => `{{${field}}}`).join(' ');

    expect(composeMessage({...ITEM, body}, values).text).toBe(
      `Ana Reed Ana Reed Acme CTO Retail Alex AE Brightline 555 a@b.co ${MEDIA_URL}`,
    );
  });
});
