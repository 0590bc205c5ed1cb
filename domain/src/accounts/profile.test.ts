import {
  getMissingProfileFields,
  getProfileCard,
  getProfileChanges,
  type Profile,
  profileFormSchema,
  type ProfileFormValues,
} from './profile';

const PROFILE: Profile = {
  name: 'Alex Moreno',
  title: 'Account Executive',
  org: 'Brightline',
  phones: ['(415) 555-0100'],
  emails: ['alex@brightline.example'],
  website: null,
  regionCode: 'US',
};

const EMPTY_FORM: ProfileFormValues = {
  name: '',
  title: '',
  org: '',
  phones: [{value: ''}],
  emails: [{value: ''}],
  website: '',
  regionCode: 'US',
};

describe('getMissingProfileFields', () => {
  it.each<[Partial<Profile>, string[]]>([
    [{}, []],
    [{title: null}, ['title']],
    [{name: ' ', org: ' '}, ['name', 'org']],
    [{phones: ['020 7946 0958']}, ['phone']],
    [{phones: ['020 7946 0958'], regionCode: 'GB'}, []],
    [{phones: ['+44 20 7946 0958'], regionCode: 'UN'}, []],
    [{emails: ['alex@']}, ['email']],
  ])('reports %j as lacking %j', (changes, expectedFields) => {
    expect(getMissingProfileFields({...PROFILE, ...changes})).toEqual(expectedFields);
  });
});

it('omits an invalid number from the card', () => {
  const {phones} = getProfileCard({...PROFILE, phones: ['12', '415 555 0100']});

  expect(phones.map(phone => phone.e164)).toEqual(['+14155550100']);
});

it('reports only the edited fields as changes', () => {
  expect(
    getProfileChanges(PROFILE, {...PROFILE, phones: [...PROFILE.phones], title: 'VP'}),
  ).toEqual({title: 'VP'});
});

describe('profileFormSchema', () => {
  it('accepts an empty profile', () => {
    expect(profileFormSchema.parse(EMPTY_FORM)).toEqual({
      name: '',
      title: null,
      org: null,
      phones: [],
      emails: [],
      website: null,
      regionCode: 'US',
    });
  });

  it('removes a repeated address', () => {
    const emails = [{value: 'a@example.com'}, {value: ' a@example.com '}];

    expect(profileFormSchema.parse({...EMPTY_FORM, emails}).emails).toEqual(['a@example.com']);
  });

  it.each([
    ['brightline.example', 'https://brightline.example'],
    ['brightline.example:8443/team', 'https://brightline.example:8443/team'],
    [' http://brightline.example ', 'http://brightline.example'],
  ])('stores the website %j as %j', (website, expectedUrl) => {
    expect(profileFormSchema.parse({...EMPTY_FORM, website}).website).toBe(expectedUrl);
  });

  it.each<[Partial<ProfileFormValues>, string]>([
    [{website: 'ftp://brightline.example'}, 'Enter a website like company.com.'],
    [{website: 'my site'}, 'Enter a website like company.com.'],
    [{emails: [{value: 'alex@'}]}, 'Enter an address like you@company.com.'],
    [{title: 'x'.repeat(201)}, 'Use 200 characters or fewer.'],
  ])('refuses invalid input %#', (changes, expectedMessage) => {
    expect(profileFormSchema.safeParse({...EMPTY_FORM, ...changes}).error?.issues[0].message).toBe(
      expectedMessage,
    );
  });
});
