import fc from 'fast-check';
import {maskPrivateValues, removePrivateValues, restorePrivateValues} from './masking';

it.each([
  "ana.o'neil+sales@acme.example",
  'zoë@müller.example',
  'ana@acme',
  '+14155550132',
  '(415) 555-0132',
  '+49 (0)261 / 123 4567',
  '06.12.34.56.78',
  '020\u00a07946\u20110958',
  'https://x.example/d?email=ana%40acme.example',
  '[[7]]',
])('masks %j', value => {
  expect(maskPrivateValues(`Use ${value}.`).text).toBe('Use [[1]].');
});

it('leaves times, prices and years readable', () => {
  const text = 'At 10:30 on 12 May 2027, 25 seats @ $1,200.';

  expect(maskPrivateValues(text).text).toBe(text);
});

it('restores any masked text exactly', () => {
  const fragment = fc.constantFrom('[[1]]', '[', ']', 'a@b.co', '555 0132', 'www.x.co', ' ', '1');

  fc.assert(
    fc.property(fc.string({unit: fragment}), text => {
      expect(restorePrivateValues(maskPrivateValues(text))).toBe(text);
    }),
    {seed: 3},
  );
});

it('removes values from context without a placeholder', () => {
  expect(removePrivateValues('Call 415 555 0132')).toBe('Call (removed)');
});
