import { splitIntoChunks } from './splitIntoChunks';

describe('splitIntoChunks', () => {
  it.each([
    ['', ['']],
    ['abc', ['abc']],
    ['abcd', ['abc', 'd']],
    ['abcdef', ['abc', 'def']],
    ['a😀b', ['a😀', 'b']],
    ['ab😀c', ['ab', '😀c']],
    ['😀😀😀', ['😀', '😀', '😀']],
  ])('splits %j into %j at a maxLength of 3', (text, expectedChunks) => {
    expect(splitIntoChunks(text, 3)).toEqual(expectedChunks);
  });
});
