import {isValidEmailAddress} from './emailAddress';

it.each(['ana@example.com', "o'neil+sales@mail.example.co.uk", 'josé@bücher.example'])(
  'accepts %s',
  address => {
    expect(isValidEmailAddress(address)).toBe(true);
  },
);

it.each([
  '',
  'ana@example',
  'ana..reed@example.com',
  'ana reed@example.com',
  'ana@example.com, ben@example.com',
  'ana@example.com\n',
  `${'a'.repeat(250)}@example.com`,
])('rejects %j', address => {
  expect(isValidEmailAddress(address)).toBe(false);
});
