import {parseInput} from '../InputError';
import {formatInviteCode, inviteCodeSchema} from './inviteCode';

describe('inviteCodeSchema', () => {
  it.each(['K7QM4XTB', 'k7qm4xtb', ' K7QM 4XTB\n', 'k7qm-4xtb', 'K7QM\u00a04XTB'])(
    'normalises %j',
    text => {
      expect(inviteCodeSchema.parse(text)).toBe('K7QM4XTB');
    },
  );

  it.each(['', 'K7QM4XT', 'K7QM4XTB9', 'K7QM/XTB'])('rejects %j', text => {
    expect(() => parseInput(inviteCodeSchema, text)).toThrow(
      'Enter the 8 letters and numbers of your invite code.',
    );
  });
});

describe('formatInviteCode', () => {
  it('returns two groups of four', () => {
    expect(formatInviteCode('K7QM4XTB')).toBe('K7QM 4XTB');
  });
});
