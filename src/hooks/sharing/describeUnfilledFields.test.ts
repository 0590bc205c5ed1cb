import {describeUnfilledFields} from './describeUnfilledFields';

it('names empty, unknown and typed fields on separate lines', () => {
  const warning = describeUnfilledFields({
    emptyFields: ['title', 'org'],
    unknownFields: ['city'],
    typedPlaceholders: ['{{day}}'],
    isLinkMissing: false,
  });

  expect(warning.split('\n')).toEqual([
    'Missing, so left blank: Job title, Company.',
    'Left blank because there is no such field: {{city}}.',
    'Not filled in, and sent as typed: {{day}}.',
  ]);
});

it.each([
  [true, ''],
  [false, 'Missing, so left blank: Link.'],
])('describes an empty link with isLinkMissing %s as %j', (isLinkMissing, expectedWarning) => {
  const warning = describeUnfilledFields({
    emptyFields: ['mediaUrl'],
    unknownFields: [],
    typedPlaceholders: [],
    isLinkMissing,
  });

  expect(warning).toBe(expectedWarning);
});
