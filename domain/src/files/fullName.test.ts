import {splitFullName} from './fullName';

it.each([
  ['Ana Reed', 'Ana', 'Reed'],
  ['Ana de la Cruz', 'Ana', 'de la Cruz'],
  ['de la Cruz, Ana', 'Ana', 'de la Cruz'],
  ['Prof. Dr. Ana Reed', 'Ana', 'Reed'],
  ['Drew Reed', 'Drew', 'Reed'],
  ['Ana Reed, PhD', 'Ana', 'Reed, PhD'],
  ['Ana Reed, CISSP', 'Ana', 'Reed, CISSP'],
  ['DE LA CRUZ, ANA', 'ANA', 'DE LA CRUZ'],
  ['Cole, Ben, Jr.', 'Ben', 'Cole, Jr.'],
  ['Dr Okoro', '', 'Okoro'],
  ['Ana', 'Ana', ''],
])('splits %j into %j and %j', (fullName, firstName, lastName) => {
  expect(splitFullName(fullName)).toEqual({firstName, lastName});
});
