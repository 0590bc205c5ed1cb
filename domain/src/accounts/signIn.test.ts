import {parseSignInLink, signInCodeSchema, signInFormSchema} from './signIn';

it('reads the credential of a sign-in link', () => {
  expect(
    parseSignInLink(
      'pitchfolio://sign-in?email=Ana%2Bsales%40example.com&purpose=signIn&token=a-b_c',
    ),
  ).toEqual({
    email: 'ana+sales@example.com',
    purpose: 'signIn',
    token: 'a-b_c',
  });
});

it.each([
  'pitchfolio://sign-in',
  'pitchfolio://sign-in?email=%&purpose=signIn&token=a',
  'pitchfolio://sign-in?email=ana%40example.com&purpose=signIn',
  'https://example.com/sign-in?email=ana%40example.com&purpose=signIn&token=a',
])('finds no credential in %s', url => {
  expect(parseSignInLink(url)).toBeNull();
});

it('ignores spaces and hyphens in a code', () => {
  expect(signInCodeSchema.parse({email: 'ana@example.com', code: ' 0123-45 67 '}).code).toBe(
    '01234567',
  );
});

it.each([
  [
    'password',
    ['Enter your email address.', 'Enter an address like you@company.com.', 'Enter your password.'],
  ],
  ['link', ['Enter your email address.', 'Enter an address like you@company.com.']],
])('reports the empty fields of the %s method', (method, expectedMessages) => {
  const {error} = signInFormSchema.safeParse({method, email: '', password: ''});

  expect(error?.issues.map(issue => issue.message)).toEqual(expectedMessages);
});
