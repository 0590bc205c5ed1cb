import fc from 'fast-check';
import {applyPatch, createPatch, omitSupersededChanges} from './documentPatch';

describe('createPatch', () => {
  it('returns null for equal documents', () => {
    expect(createPatch({title: 'CFO', phones: ['1']}, {title: 'CFO', phones: ['1']})).toBeNull();
  });

  it('holds only the changed fields', () => {
    expect(createPatch({title: 'CFO', org: 'Reed'}, {title: null, org: 'Reed'})).toEqual({
      fields: {title: null},
      elements: {},
    });
  });

  it('describes memberIds by added and removed elements', () => {
    expect(createPatch({memberIds: ['a', 'b']}, {memberIds: ['b', 'c']})?.elements).toEqual({
      memberIds: {added: ['c'], removed: ['a']},
    });
  });
});

describe('applyPatch', () => {
  it('turns the old phones into the new ones, in their order', () => {
    const phones = fc.shuffledSubarray(['1', '2', '3', '4', '5']);
    fc.assert(
      fc.property(phones, phones, (oldPhones, newPhones) => {
        const patch = createPatch({phones: oldPhones}, {phones: newPhones});
        fc.pre(patch !== null);
        expect(applyPatch({phones: oldPhones}, patch!)).toEqual({phones: newPhones});
      }),
      {seed: 1},
    );
  });

  it('keeps an element that was added concurrently', () => {
    const patch = createPatch({emails: ['a']}, {emails: ['b']})!;

    expect(applyPatch({emails: ['a', 'c']}, patch)).toEqual({emails: ['b', 'c']});
  });
});

describe('omitSupersededChanges', () => {
  it('omits a field that the newer patch sets', () => {
    const olderPatch = {fields: {title: 'CFO', org: 'Reed'}, elements: {}};

    expect(
      omitSupersededChanges(olderPatch, {fields: {title: 'COO'}, elements: {}}).fields,
    ).toEqual({org: 'Reed'});
  });

  it('omits an addition that the newer patch removes', () => {
    const olderPatch = createPatch({memberIds: []}, {memberIds: ['a', 'b']})!;
    const newerPatch = createPatch({memberIds: ['a', 'b']}, {memberIds: ['b']})!;

    expect(omitSupersededChanges(olderPatch, newerPatch).elements.memberIds.added).toEqual(['b']);
  });
});
