import { columnCount } from './columnCount';
import { listLines } from './listLines';
import { sectionsBy } from './sectionsBy';

test.each([
  [328, 4, 2],
  [500, 4, 2],
  [500, 5, 3],
  [1000, 4, 4],
  [100, 3, 1],
  [328, 0, 1],
])('in a width of %d, %d tiles stand in %d columns', (width, count, columns) => {
  expect(columnCount(width, 148, count)).toBe(columns);
});

test('a list in two columns starts each section on a new line, and leaves out empty ones', () => {
  const sections = [
    ...sectionsBy(['a1', 'b1', 'a2', 'a3'], (item) => item[0]),
    { key: 'c', title: 'c', items: [] },
  ];
  const lines = listLines(sections, 2, (item) => item);
  expect(lines.map((line) => line.title ?? line.items)).toEqual(['a', ['a1', 'a2'], ['a3'], 'b', ['b1']]);
  expect(lines.filter((line) => line.last).map((line) => line.key)).toEqual(['a/a3', 'b/b1']);
});
