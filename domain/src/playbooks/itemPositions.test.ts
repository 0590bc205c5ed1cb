import {insertPosition} from './itemPositions';

describe('insertPosition', () => {
  it.each([
    ['into an empty list', [], 0, [0]],
    ['at the start', [0, 1], 0, [-1, 0, 1]],
    ['in the middle', [0, 1], 1, [0, 0.5, 1]],
    ['at the end', [0, 1], 2, [0, 1, 2]],
    ['between equal positions', [0, 0, 3], 1, [0, 1, 2, 3]],
    ['between equal last positions', [5, 5], 1, [5, 6, 7]],
  ])('inserts %s', (_description, positions, index, expectedPositions) => {
    expect(insertPosition(positions, index)).toEqual(expectedPositions);
  });

  it('keeps positions distinct after more halvings than a double can hold', () => {
    let positions = [1, 2];

    for (let count = 0; count < 200; count += 1) {
      positions = insertPosition(positions, 1);
    }

    expect(new Set(positions).size).toBe(202);
  });
});
