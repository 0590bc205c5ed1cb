import {
  buildContactFormValues,
  contactFormSchema,
  EMPTY_CONTACT_DETAILS,
  parseContactForm,
} from './contactForm';
import {buildContactPhone} from './phoneNumber';

const BLANK_VALUES = buildContactFormValues(EMPTY_CONTACT_DETAILS);

describe('contactFormSchema', () => {
  it.each([
    [{firstName: '  ', title: 'Buyer'}, 'Enter a name, company, phone or email.'],
    [{org: 'x'.repeat(201)}, 'Use 200 characters or fewer.'],
  ])('rejects invalid values (case %#)', (values, expectedMessage) => {
    const result = contactFormSchema.safeParse({...BLANK_VALUES, ...values});

    expect(result.error?.issues[0].message).toBe(expectedMessage);
  });

  it('accepts a company without a name', () => {
    expect(contactFormSchema.safeParse({...BLANK_VALUES, org: 'Fern'}).success).toBe(true);
  });
});

describe('parseContactForm', () => {
  it('trims text and drops blank rows', () => {
    const details = parseContactForm(
      {...BLANK_VALUES, firstName: ' Ana ', org: ' '},
      EMPTY_CONTACT_DETAILS,
      'US',
    );

    expect(details).toEqual({...EMPTY_CONTACT_DETAILS, firstName: 'Ana'});
  });

  it('keeps an invalid number as typed', () => {
    const values = {...BLANK_VALUES, phones: [{label: 'work', rawText: '020 7946 0958'}]};

    expect(parseContactForm(values, EMPTY_CONTACT_DETAILS, 'US').phones).toEqual([
      {label: 'work', rawText: '020 7946 0958', e164: null, extension: null},
    ]);
  });

  it('stores a repeated address once', () => {
    const email = {label: 'work', address: 'ana@example.com'};

    expect(
      parseContactForm({...BLANK_VALUES, emails: [email, email]}, EMPTY_CONTACT_DETAILS, 'US')
        .emails,
    ).toEqual([email]);
  });

  it('leaves a valid stored number unchanged after a change of region', () => {
    const original = {
      ...EMPTY_CONTACT_DETAILS,
      phones: [buildContactPhone('work', '020 7946 0958', 'GB')],
    };

    expect(parseContactForm(buildContactFormValues(original), original, 'US')).toEqual(original);
  });

  it('parses an invalid stored number again in the current region', () => {
    const original = {
      ...EMPTY_CONTACT_DETAILS,
      phones: [buildContactPhone('work', '020 7946 0958', 'US')],
    };

    expect(parseContactForm(buildContactFormValues(original), original, 'GB').phones[0].e164).toBe(
      '+442079460958',
    );
  });
});
